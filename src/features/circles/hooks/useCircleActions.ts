import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation, useErrorToast } from '@/components/ui';
import { useAdapters } from '@/platform';
import {
  deleteCircle,
  leaveCircle,
  removeCircleMember,
  replaceInviteCode,
  transferCircle,
  type Circle,
  type CircleMember,
} from '@/services/circles';

import { cacheCircle, evictCircle } from '../circleCache';
import { generateInviteCode } from '../inviteCodes';

type ActionName = 'replaceCode' | 'remove' | 'transfer' | 'leave' | 'delete';

/** Each action asks first, then reports its result in a toast. */
export function useCircleActions(circle: Circle) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const { toast } = useAdapters();
  const mutation = useMutation({
    mutationFn: (send: () => Promise<void>) => send(),
    onError: useErrorToast(),
  });

  async function confirmAction(action: ActionName, name: string, send: () => Promise<void>) {
    const isConfirmed = await requestConfirmation({
      title: t(`actions.${action}.title`, { name }),
      message: t(`actions.${action}.message`),
      confirmLabel: t(`actions.${action}.confirm`),
      destructive: action !== 'replaceCode' && action !== 'transfer',
    });
    if (!isConfirmed) return;
    mutation.mutate(async () => {
      await send();
      toast.show({ tone: 'success', title: t(`actions.${action}.done`, { name }) });
    });
  }

  function exitCircle() {
    navigation.goBack();
    evictCircle(circle.id);
  }

  return {
    confirmCodeReplacement: () =>
      confirmAction('replaceCode', circle.name, async () =>
        cacheCircle(await replaceInviteCode(circle.id, generateInviteCode())),
      ),
    confirmRemoval: ({ user }: CircleMember) =>
      confirmAction('remove', user.displayName, async () => {
        await removeCircleMember(circle.id, user.id);
        cacheCircle({ ...circle, memberCount: circle.memberCount - 1 });
      }),
    confirmTransfer: ({ user }: CircleMember) =>
      confirmAction('transfer', user.displayName, async () =>
        cacheCircle(await transferCircle(circle.id, user.id)),
      ),
    confirmLeaving: () =>
      confirmAction('leave', circle.name, () => leaveCircle(circle.id).then(exitCircle)),
    confirmDeletion: () =>
      confirmAction('delete', circle.name, () => deleteCircle(circle.id).then(exitCircle)),
  };
}
