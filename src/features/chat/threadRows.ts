import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import type { ThreadMessage } from '@/services/threads';

import type { OutboxEntry } from './stores/outboxStore';

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute;

export type ThreadItem = ThreadMessage | OutboxEntry;

export interface ThreadRow {
  /** Stays the same when an outbox entry becomes a stored message. */
  key: string;
  item: ThreadItem;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

export const isStoredMessage = (item: ThreadItem): item is ThreadMessage => 'sequence' in item;

export const getItemTime = (item: ThreadItem): number =>
  isStoredMessage(item) ? Date.parse(item.createdAt) : item.queuedAt;

/** A group is a run of stored messages from one sender, which shares a name and a time. */
function isSameGroup(older: ThreadItem | undefined, newer: ThreadItem | undefined): boolean {
  if (!older || !newer || !isStoredMessage(older) || !isStoredMessage(newer)) return false;
  const [olderTime, newerTime] = [getItemTime(older), getItemTime(newer)];
  return (
    older.sender?.id === newer.sender?.id &&
    newerTime - olderTime <= MAX_GROUP_GAP_MS &&
    isSameDay(olderTime, newerTime)
  );
}

/** `items` and the result both run from the newest to the oldest. */
export function buildThreadRows(items: ThreadItem[]): ThreadRow[] {
  return items.map((item, index) => {
    const older = items[index + 1];
    return {
      key: isStoredMessage(item) ? (item.clientMessageId ?? item.id) : item.clientMessageId,
      item,
      startsDay: !older || !isSameDay(getItemTime(older), getItemTime(item)),
      startsGroup: !isSameGroup(older, item),
      endsGroup: !isSameGroup(item, items[index - 1]),
    };
  });
}
