import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import type { GeoPoint } from '@/core/geo';
import { queryClient } from '@/core/network';
import { useCoalescedTask } from '@/core/useCoalescedTask';
import { realtimeSocket, useConnectionId, useServerFrame } from '@/services/realtime';

import { getCachedThreadKind } from '../messageCache';

export const MIN_POSTS_REFETCH_INTERVAL_MS = 1_500;

const POSTS_FILTER = { queryKey: ['posts'] };

const useSubscribedArea = create<Partial<GeoPoint & { radiusKm: number }>>(() => ({}));

const refetchPosts = (): Promise<void> => queryClient.invalidateQueries(POSTS_FILTER);

/**
 * Keeps the `['posts']` queries current with changes in this area. The socket has one area: that of
 * the screen that was focused last, so it stays live under a screen that has none.
 */
export function useAreaUpdates(center: GeoPoint | null | undefined, radiusKm: number): void {
  const { lat, lng } = center ?? {};
  useFocusEffect(
    useCallback(() => {
      if (lat !== undefined) useSubscribedArea.setState({ lat, lng, radiusKm });
    }, [lat, lng, radiusKm]),
  );
}

/** Holds the subscription that `useAreaUpdates` asks for. Mounted once. */
export function useAreaSubscription(): void {
  const { lat, lng, radiusKm } = useSubscribedArea();
  const connectionId = useConnectionId();
  const requestRefetch = useCoalescedTask(refetchPosts, MIN_POSTS_REFETCH_INTERVAL_MS);

  useEffect(() => {
    if (connectionId === null || lat === undefined || lng === undefined || !radiusKm) return;
    realtimeSocket.send({ type: 'area:subscribe', lat, lng, radiusKm });
    // Catches up with changes from before the subscription, sharing any request in flight.
    void queryClient.invalidateQueries(POSTS_FILTER, { cancelRefetch: false });
  }, [connectionId, lat, lng, radiusKm]);

  useServerFrame('area:changed', requestRefetch);
  // The viewer's own reply changes a count that the lists show.
  useServerFrame('message:new', ({ message }) => {
    if (message.isOwn && getCachedThreadKind(message.threadId) === 'post') requestRefetch();
  });
}
