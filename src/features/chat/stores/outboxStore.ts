import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from '@/core/session';

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  clientMessageId: string;
  threadId: string;
  text: string;
  /** Epoch milliseconds, like `nextAttemptAt`. */
  queuedAt: number;
  nextAttemptAt: number;
  /** Set once the message has failed. It then waits for the user's Retry. */
  errorCode: string | null;
}

export const useOutboxStore = create<{ entries: OutboxEntry[] }>()(
  persist(() => ({ entries: [] as OutboxEntry[] }), {
    name: 'hereabouts.outbox',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => useOutboxStore.setState({ entries: [] }));

/** Appends a message. Pass its `clientMessageId` to retry one, which the server deduplicates. */
export function enqueueMessage({
  threadId,
  text,
  clientMessageId = randomUUID(),
}: {
  threadId: string;
  text: string;
  clientMessageId?: string;
}): void {
  const now = Date.now();
  const entry = { clientMessageId, threadId, text, queuedAt: now, nextAttemptAt: now };
  useOutboxStore.setState(({ entries }) => ({
    entries: [
      ...entries.filter((other) => other.clientMessageId !== clientMessageId),
      { ...entry, errorCode: null },
    ],
  }));
}

export function updateOutboxEntry(clientMessageId: string, changes: Partial<OutboxEntry>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.clientMessageId === clientMessageId ? { ...entry, ...changes } : entry,
    ),
  }));
}

export function removeOutboxEntry(clientMessageId: string): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.clientMessageId !== clientMessageId),
  }));
}
