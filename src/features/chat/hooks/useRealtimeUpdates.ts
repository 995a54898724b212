import { useEffect } from 'react';

import { queryClient } from '@/core/network';
import { useCoalescedTask } from '@/core/useCoalescedTask';
import { realtimeSocket, useConnectionId, useServerFrame } from '@/services/realtime';
import { DIRECT_THREADS_KEY, getThreadQuery } from '@/services/threads';

import { getCachedThreadKind, insertMessage, refetchThread, removeMessage } from '../messageCache';
import { useAreaSubscription } from './useAreaUpdates';
import { useOutboxDelivery } from './useOutboxDelivery';
import { isThreadSubscribed } from './useThreadSubscription';

const MIN_THREAD_LIST_REFETCH_INTERVAL_MS = 1_000;

const refetchDirectThreads = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: DIRECT_THREADS_KEY });

/** A message moves a request on to its next state. */
function refetchPendingRequest(threadId: string): void {
  const { queryKey } = getThreadQuery(threadId);
  if (queryClient.getQueryData(queryKey)?.state.startsWith('request_')) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function useThreadFrames(): void {
  const connectionId = useConnectionId();
  const requestListRefetch = useCoalescedTask(
    refetchDirectThreads,
    MIN_THREAD_LIST_REFETCH_INTERVAL_MS,
  );
  // Only a direct thread's frames arrive without a subscription.
  const refetchListIfDirect = (threadId: string) => {
    if (!isThreadSubscribed(threadId) || getCachedThreadKind(threadId) === 'direct') {
      requestListRefetch();
    }
  };

  useEffect(() => {
    if (connectionId !== null) requestListRefetch();
  }, [connectionId, requestListRefetch]);

  useServerFrame('joined', ({ threadId }) => void refetchThread(threadId));
  useServerFrame('message:new', ({ message }) => {
    insertMessage(message);
    refetchPendingRequest(message.threadId);
    refetchListIfDirect(message.threadId);
  });
  useServerFrame('message:hidden', ({ threadId, messageId }) => {
    removeMessage(threadId, messageId);
    refetchListIfDirect(threadId);
  });
  useServerFrame('thread:changed', ({ threadId }) => {
    void refetchThread(threadId);
    refetchListIfDirect(threadId);
  });
  // The thread was deleted or closed, or the viewer lost access to it.
  useServerFrame('error', ({ threadId }) => {
    if (threadId) void refetchThread(threadId);
  });
}

/** Opens the socket and applies its frames to the query cache. Mounted once, at the app's root. */
export function useRealtimeUpdates(): void {
  useThreadFrames();
  useOutboxDelivery();
  useAreaSubscription();
  useEffect(() => realtimeSocket.start(), []);
}
