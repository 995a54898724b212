import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSkeleton,
  FormTextField,
  ListRow,
  RowGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/components/ui';
import { useAdapters } from '@/platform';
import type { Me } from '@/services/me';

import { AvatarEditor } from '../components/AvatarEditor';
import { ViewerGate } from '../components/ViewerGate';
import { MAX_DISPLAY_NAME_LENGTH, useProfileForm } from '../hooks/useProfileForm';

function ProfileEditor({ viewer }: { viewer: Me }) {
  const { t } = useTranslation(['settings', 'common']);
  const { toast } = useAdapters();
  const { control, isDirty, isSubmitting, submit } = useProfileForm(viewer);

  const copyAccountId = async () => {
    await setStringAsync(viewer.id);
    toast.show({ tone: 'success', title: t('profile.accountIdCopied') });
  };

  return (
    <ScreenBody
      footer={
        <Button
          label={t('common:save')}
          disabled={!isDirty}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <AvatarEditor viewer={viewer} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        maxCodePoints={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <RowGroup title={t('profile.account')}>
        <ListRow icon={Mail} label={viewer.email} description={t('profile.emailHint')} />
        <ListRow
          icon={Copy}
          label={t('profile.accountId')}
          description={t('profile.accountIdHint')}
          trailing={null}
          onPress={copyAccountId}
        />
      </RowGroup>
    </ScreenBody>
  );
}

export function ProfileEditorScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <ViewerGate skeleton={<FormSkeleton />}>
        {(viewer) => <ProfileEditor viewer={viewer} />}
      </ViewerGate>
    </Screen>
  );
}
