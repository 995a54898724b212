import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getMessagesQuery } from '@/services/threads';

import { removeOutboxEntry, useOutboxStore } from '../stores/outboxStore';
import type { ThreadItem } from '../threadRows';
import { useThreadSubscription } from './useThreadSubscription';

/** A thread's live history. `items` adds the viewer's unsent messages. Both run newest first. */
export function useThreadHistory(threadId: string) {
  useThreadSubscription(threadId);
  const query = useInfiniteQuery(getMessagesQuery(threadId));
  const outboxEntries = useOutboxStore(({ entries }) => entries);

  const messages = useMemo(
    () => query.data?.pages.flatMap((page) => page.results) ?? [],
    [query.data],
  );
  const { items, storedEntries } = useMemo(() => {
    const storedIds = new Set(messages.map((message) => message.clientMessageId));
    const entries = outboxEntries.filter((entry) => entry.threadId === threadId);
    const unsentEntries = entries.filter((entry) => !storedIds.has(entry.clientMessageId));
    return {
      items: [...unsentEntries.reverse(), ...messages] satisfies ThreadItem[],
      storedEntries: entries.filter((entry) => storedIds.has(entry.clientMessageId)),
    };
  }, [messages, outboxEntries, threadId]);

  // These reached the server, and only their acknowledgement was lost.
  useEffect(() => {
    storedEntries.forEach((entry) => removeOutboxEntry(entry.clientMessageId));
  }, [storedEntries]);

  return { query, messages, items };
}
