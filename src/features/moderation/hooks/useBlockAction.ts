import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation, useErrorToast } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { useAdapters } from '@/platform';
import { createBlock, type BlockTarget } from '@/services/moderation';

import { useReportOffer } from '../stores/reportOffer';

/** `authorName` is null for anonymous content. Resolves to whether the block was created. */
type BlockAction = (target: BlockTarget, authorName: string | null) => Promise<boolean>;

/** Returns a function that confirms a block and creates it. A guest goes to Sign-in instead. */
export function useBlockAction(): BlockAction {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isGuest = useSessionUserId() === null;
  const { toast } = useAdapters();
  const showError = useErrorToast();

  return async (target, authorName) => {
    if (isGuest) {
      navigation.navigate('SignIn');
      return false;
    }
    const variant = authorName === null ? 'anonymous' : 'named';
    const isConfirmed = await requestConfirmation({
      title: t(`block.${variant}.title`, { name: authorName }),
      message: t(`block.${variant}.message`),
      confirmLabel: t(`block.${variant}.confirm`),
    });
    if (!isConfirmed) return false;

    try {
      const { user } = await createBlock(target);
      if (user) toast.show({ tone: 'success', title: t('block.done', { name: user.displayName }) });
      else useReportOffer.setState({ target });
    } catch (error) {
      showError(error);
      return false;
    }
    // A block changes posts, threads and the inbox alike.
    void queryClient.invalidateQueries();
    return true;
  };
}
