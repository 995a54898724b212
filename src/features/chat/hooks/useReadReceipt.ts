import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { queryClient } from '@/core/network';
import { useSessionStore } from '@/core/session';
import { useCoalescedTask } from '@/core/useCoalescedTask';
import { NOTIFICATIONS_KEY } from '@/services/notifications';
import { DIRECT_THREADS_KEY, markThreadRead } from '@/services/threads';

const MIN_RECEIPT_INTERVAL_MS = 5_000;

/** Clears the thread's unread count and inbox entry while its screen is focused. */
export function useReadReceipt(threadId: string, newestSequence: number | undefined): void {
  const unreportedSequence = useRef<number>(undefined);

  const sendReceipt = useCallback(async () => {
    const sequence = unreportedSequence.current;
    if (sequence === undefined || !useSessionStore.getState().credentials) return;
    unreportedSequence.current = undefined;
    await markThreadRead(threadId, sequence);
    await Promise.all(
      [DIRECT_THREADS_KEY, NOTIFICATIONS_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  }, [threadId]);
  const requestReceipt = useCoalescedTask(sendReceipt, MIN_RECEIPT_INTERVAL_MS);

  useFocusEffect(
    useCallback(() => {
      if (newestSequence === undefined) return;
      unreportedSequence.current = newestSequence;
      requestReceipt();
    }, [newestSequence, requestReceipt]),
  );

  // A lost receipt only leaves the thread unread.
  useEffect(() => () => void sendReceipt().catch(() => undefined), [sendReceipt]);
}
