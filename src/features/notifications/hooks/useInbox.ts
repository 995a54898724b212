import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  inboxQuery,
  markNotificationsRead,
  unreadNotificationCountQuery,
} from '@/services/notifications';

/** Opening the inbox reads its entries. They stay marked as new until the screen closes. */
export function useInbox() {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(inboxQuery);
  const entries = query.data?.pages.flatMap((page) => page.results) ?? [];

  // Cached entries from the previous visit still have the flags that they had then.
  const unreadEntries = query.isFetchedAfterMount ? entries.filter(({ isRead }) => !isRead) : [];
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unreadEntries.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadEntries.map(({ id }) => id)]));
  }

  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => queryClient.invalidateQueries(unreadNotificationCountQuery),
  });
  const newestUnreadTime = unreadEntries[0]?.createdAt;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && newestUnreadTime) markRead(newestUnreadTime);
  }, [isFocused, markRead, newestUnreadTime]);

  return {
    query,
    newEntries: entries.filter(({ id }) => newIds.has(id)),
    earlierEntries: entries.filter(({ id }) => !newIds.has(id)),
  };
}
