import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSessionUserId } from '@/core/session';
import { useAdapters } from '@/platform';

import { openNotificationTarget } from '../notificationTarget';

export type PushStatus = 'unavailable' | 'pending' | 'enabled' | 'denied' | 'failed';

/** Registers a member's device, and again on return from the system's settings. */
export function usePushRegistration(): PushStatus {
  const { push } = useAdapters();
  const userId = useSessionUserId();
  const { data: isGranted, isError } = useQuery({
    queryKey: ['pushRegistration', userId],
    queryFn: async () => (await push?.register()) != null,
    enabled: !!push && userId !== null,
    staleTime: 0,
  });
  if (!push) return 'unavailable';
  if (isError) return 'failed';
  if (isGranted === undefined) return 'pending';
  return isGranted ? 'enabled' : 'denied';
}

/** Registers the `PushService`, if the app has one, and opens the target of what it receives. */
export function usePushService(): void {
  const navigation = useNavigation();
  const { push } = useAdapters();
  const isMember = useSessionUserId() !== null;
  usePushRegistration();
  useEffect(() => {
    if (!isMember) return undefined;
    return push?.onReceive(({ data }) => openNotificationTarget(navigation, data));
  }, [push, isMember, navigation]);
}
