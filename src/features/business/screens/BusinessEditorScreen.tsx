import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { FormSkeleton, IconButton, Screen, ScreenHeader } from '@/components/ui';

import { BusinessForm } from '../components/editor/BusinessForm';
import { OwnBusinessGate } from '../components/OwnBusinessGate';
import { useOwnBusiness } from '../hooks/useOwnBusiness';

export function BusinessEditorScreen() {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const { business } = useOwnBusiness();
  return (
    <Screen>
      <ScreenHeader
        title={t(business ? 'editor.editTitle' : 'editor.createTitle')}
        trailing={
          business && (
            <IconButton
              icon={Eye}
              label={t('editor.viewCard')}
              onPress={() => navigation.navigate('BusinessCard', { businessId: business.id })}
            />
          )
        }
      />
      <OwnBusinessGate skeleton={<FormSkeleton />}>
        <BusinessForm />
      </OwnBusinessGate>
    </Screen>
  );
}
