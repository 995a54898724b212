import { useEffect } from 'react';

import { realtimeSocket, useConnectionId } from '@/services/realtime';

// Detail and Conversation show the same thread, and one may close before the other.
const subscriberCounts = new Map<string, number>();

export const isThreadSubscribed = (threadId: string): boolean => subscriberCounts.has(threadId);

/** Joins the thread on each connection. The server's `joined` then fetches what was missed. */
export function useThreadSubscription(threadId: string): void {
  const connectionId = useConnectionId();
  useEffect(() => {
    if (connectionId === null) return undefined;
    subscriberCounts.set(threadId, (subscriberCounts.get(threadId) ?? 0) + 1);
    realtimeSocket.sendRequest({ type: 'join', threadId });
    return () => {
      const remainingCount = (subscriberCounts.get(threadId) ?? 1) - 1;
      if (remainingCount > 0) {
        subscriberCounts.set(threadId, remainingCount);
        return;
      }
      subscriberCounts.delete(threadId);
      realtimeSocket.send({ type: 'leave', threadId });
    };
  }, [connectionId, threadId]);
}
