import { useEffect } from 'react';

import { queryClient } from '@/core/network';
import { useCoalescedTask } from '@/core/useCoalescedTask';
import { NOTIFICATIONS_KEY } from '@/services/notifications';
import { useConnectionId, useServerFrame } from '@/services/realtime';

import { usePushService } from './usePushService';

const MIN_REFETCH_INTERVAL_MS = 2_000;

const refetchNotifications = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });

/** Keeps the badge and the inbox current, and handles push messages. Mounted once. */
export function useNotificationUpdates(): void {
  const connectionId = useConnectionId();
  const requestRefetch = useCoalescedTask(refetchNotifications, MIN_REFETCH_INTERVAL_MS);
  useServerFrame('notification:new', requestRefetch);
  useEffect(() => {
    if (connectionId !== null) requestRefetch();
  }, [connectionId, requestRefetch]);
  usePushService();
}
