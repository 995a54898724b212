import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/core/network';

import type { ApiSchemas } from './types';

export type InboxEntry = ApiSchemas['InboxEntry'];
export type NotificationPreferences = ApiSchemas['NotificationPreferences'];

// Frames arrive at most once, so the badge also checks for itself.
const BADGE_POLL_INTERVAL_MS = 120_000;

/** Prefix of the inbox and badge queries. */
export const NOTIFICATIONS_KEY = ['notifications'];

export const inboxQuery = infiniteQueryOptions({
  queryKey: [...NOTIFICATIONS_KEY, 'list'],
  queryFn: async ({ pageParam, signal }) =>
    (
      await apiClient.get<ApiSchemas['InboxEntryPage']>('/me/notifications', {
        params: { cursor: pageParam },
        signal,
      })
    ).data,
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  staleTime: 0,
});

export const unreadNotificationCountQuery = queryOptions({
  queryKey: [...NOTIFICATIONS_KEY, 'unreadCount'],
  queryFn: async ({ signal }) =>
    (await apiClient.get<ApiSchemas['UnreadCount']>('/me/notifications/unread-count', { signal }))
      .data.unreadCount,
  refetchInterval: BADGE_POLL_INTERVAL_MS,
});

export const notificationPreferencesQuery = queryOptions({
  queryKey: ['notificationPreferences'],
  queryFn: async ({ signal }) =>
    (await apiClient.get<NotificationPreferences>('/me/notification-preferences', { signal })).data,
});

/** Marks the entries created up to `until`, so that one which arrives meanwhile stays unread. */
export async function markNotificationsRead(until: string): Promise<void> {
  await apiClient.post('/me/notifications/read', { until });
}

export async function updateNotificationPreferences(
  changes: Partial<NotificationPreferences>,
): Promise<void> {
  await apiClient.patch('/me/notification-preferences', changes);
}
