import { CommonActions, useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useDrafts } from '@/services/drafts';

export function UnfinishedDraftNotice({ currentDraftId }: { currentDraftId: string }) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const drafts = useDrafts().filter(({ id }) => id !== currentDraftId);
  const [latestDraft] = drafts;
  if (!latestDraft) return null;
  return (
    <Notice
      icon={FilePenLine}
      message={t('draft.resume', { count: drafts.length })}
      action={{
        label: t('draft.continue'),
        onPress: () => navigation.dispatch(CommonActions.setParams({ draftId: latestDraft.id })),
      }}
    />
  );
}
