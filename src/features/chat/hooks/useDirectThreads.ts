import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useErrorToast } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { useMemberAction } from '@/features/auth';
import { configQuery } from '@/services/config';
import { NOTIFICATIONS_KEY } from '@/services/notifications';
import {
  answerThreadRequest,
  DIRECT_THREADS_KEY,
  getThreadQuery,
  openDirectThread,
  unreadMessageCountQuery,
  type RequestAnswer,
} from '@/services/threads';

/** The flag is on by default, so the tab stays in place while the configuration loads. */
export function useDirectMessagesEnabled(): boolean {
  return useQuery(configQuery).data?.directMessagesEnabled ?? true;
}

export function useUnreadMessageCount(): number {
  const isMember = useSessionUserId() !== null;
  const isEnabled = useDirectMessagesEnabled() && isMember;
  const { data = 0 } = useQuery({ ...unreadMessageCountQuery, enabled: isEnabled });
  return isEnabled ? data : 0;
}

/** Returns a function that opens the direct thread with a user, or null if the flag is off. */
export function useOpenDirectThread(): ((userId: string) => void) | null {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const asMember = useMemberAction();
  const { mutate } = useMutation({
    mutationFn: openDirectThread,
    onSuccess: (thread) => {
      queryClient.setQueryData(getThreadQuery(thread.id).queryKey, thread);
      navigation.navigate('Conversation', { threadId: thread.id, focusInput: true });
    },
    onError: useErrorToast(),
  });
  return useDirectMessagesEnabled() ? asMember((userId: string) => mutate(userId)) : null;
}

export function useRequestAnswer(threadId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer: RequestAnswer) => answerThreadRequest(threadId, answer),
    onSuccess: (thread) => {
      queryClient.setQueryData(getThreadQuery(threadId).queryKey, thread);
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      return queryClient.invalidateQueries({ queryKey: DIRECT_THREADS_KEY });
    },
    onError: useErrorToast(),
  });
}
