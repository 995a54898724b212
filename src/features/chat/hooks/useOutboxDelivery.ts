import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';

import { useSessionUserId } from '@/core/session';
import { realtimeSocket, useConnectionId, useServerFrame } from '@/services/realtime';

import { removeOutboxEntry, updateOutboxEntry, useOutboxStore } from '../stores/outboxStore';

export const QUEUE_TIMEOUT_MS = 5 * millisecondsInMinute;
const DEFAULT_RETRY_SECONDS = 3;
const TRANSIENT_ERROR_CODES = ['rate_limited', 'service_unavailable'];
// The server could not parse the frame, so its error names no message.
const UNPARSED_FRAME_ERROR_CODES = ['invalid_frame', 'payload_too_large'];

/** Sends queued messages one at a time, which keeps their order, and again on each reconnect. */
export function useOutboxDelivery(): void {
  const entry = useOutboxStore(({ entries }) => entries.find(({ errorCode }) => !errorCode));
  const connectionId = useConnectionId();
  const isMember = useSessionUserId() !== null;

  useEffect(() => {
    if (!entry) return undefined;
    const timer = setTimeout(
      () => updateOutboxEntry(entry.clientMessageId, { errorCode: 'message_timeout' }),
      entry.queuedAt + QUEUE_TIMEOUT_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [entry]);

  useEffect(() => {
    if (!entry || connectionId === null || !isMember) return undefined;
    const { threadId, clientMessageId, text } = entry;
    const timer = setTimeout(() => {
      if (Date.now() >= entry.queuedAt + QUEUE_TIMEOUT_MS) return;
      realtimeSocket.sendRequest({ type: 'message:send', threadId, clientMessageId, text });
    }, entry.nextAttemptAt - Date.now());
    return () => clearTimeout(timer);
  }, [entry, connectionId, isMember]);

  useServerFrame('message:new', ({ message }) => {
    if (message.clientMessageId) removeOutboxEntry(message.clientMessageId);
  });

  useServerFrame('error', ({ code, clientMessageId, retryAfterSeconds }) => {
    const rejectedId = UNPARSED_FRAME_ERROR_CODES.includes(code)
      ? entry?.clientMessageId
      : clientMessageId;
    if (!rejectedId) return;
    const delayMs = (retryAfterSeconds ?? DEFAULT_RETRY_SECONDS) * millisecondsInSecond;
    updateOutboxEntry(
      rejectedId,
      TRANSIENT_ERROR_CODES.includes(code)
        ? { nextAttemptAt: Date.now() + delayMs }
        : { errorCode: code },
    );
  });
}
