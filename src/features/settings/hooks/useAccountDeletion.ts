import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ui';
import { endSession } from '@/core/session';
import { useAdapters } from '@/platform';
import { deleteMe } from '@/services/me';

interface AccountDeletion {
  confirmAndDelete: () => Promise<void>;
  isDeleting: boolean;
  error: Error | null;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation('settings');
  const { toast } = useAdapters();
  const navigation = useNavigation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteMe,
    onSuccess: async () => {
      navigation.dispatch(StackActions.popTo('Tabs'));
      await endSession();
      toast.show({
        tone: 'success',
        title: t('deletion.done'),
        message: t('deletion.doneMessage'),
      });
    },
  });

  const confirmAndDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
    });
    if (isConfirmed) mutate();
  };

  return { confirmAndDelete, isDeleting: isPending, error };
}
