import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { endSession, saveCredentials } from '@/core/session';
import { buildMessage, THREAD_ID } from '@test/builders/chat';
import { advanceTime, getSentFrames, getSocket, openSocket, receiveFrame } from '@test/realtime';

import { enqueueMessage, useOutboxStore } from '../stores/outboxStore';
import { QUEUE_TIMEOUT_MS } from './useOutboxDelivery';
import { useRealtimeUpdates } from './useRealtimeUpdates';

const getSentIds = () => getSentFrames('message:send').map((frame) => frame.clientMessageId);
const getErrorCodes = () => useOutboxStore.getState().entries.map((entry) => entry.errorCode);

async function enqueue(clientMessageId: string) {
  act(() => enqueueMessage({ threadId: THREAD_ID, text: 'Hello', clientMessageId }));
  await advanceTime(0);
}

async function connect() {
  await openSocket();
  await advanceTime(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await saveCredentials({ userId: 'user-mara', accessToken: 'access', refreshToken: 'refresh' });
  renderHook(useRealtimeUpdates);
});

it('sends the next message only after the previous one is acknowledged', async () => {
  await connect();
  await enqueue('first');
  await enqueue('second');
  expect(getSentIds()).toEqual(['first']);

  await receiveFrame({
    type: 'message:new',
    message: buildMessage(1, { clientMessageId: 'first' }),
  });
  await advanceTime(0);

  expect(getSentIds()).toEqual(['first', 'second']);
});

it('sends an unacknowledged message again with the same id after a reconnect', async () => {
  await connect();
  await enqueue('first');

  act(() => getSocket().close(1006));
  await advanceTime(1_000);
  await connect();

  expect(getSentIds()).toEqual(['first']);
});

it('fails a message after five minutes offline, and not before', async () => {
  act(() => onlineManager.setOnline(false));
  await enqueue('first');

  await advanceTime(QUEUE_TIMEOUT_MS - 1);
  expect(getErrorCodes()).toEqual([null]);
  await advanceTime(1);

  expect(getErrorCodes()).toEqual(['message_timeout']);
});

it('sends a rate-limited message again after the wait', async () => {
  await connect();
  await enqueue('first');

  await receiveFrame({
    type: 'error',
    code: 'rate_limited',
    clientMessageId: 'first',
    retryAfterSeconds: 5,
  });
  await advanceTime(4_999);
  expect(getSentIds()).toEqual(['first']);
  await advanceTime(1);

  expect(getSentIds()).toEqual(['first', 'first']);
});

it('moves on to the next message after a refusal', async () => {
  await connect();
  await enqueue('first');
  await enqueue('second');

  await receiveFrame({ type: 'error', code: 'thread_closed', clientMessageId: 'first' });
  await advanceTime(0);

  expect(getErrorCodes()).toEqual(['thread_closed', null]);
  expect(getSentIds()).toEqual(['first', 'second']);
});

describe('after an app restart', () => {
  async function restoreQueue(elapsedMs: number) {
    await enqueue('first');
    const storedQueue = await AsyncStorage.getItem('hereabouts.outbox');
    await act(async () => useOutboxStore.setState({ entries: [] }));
    await AsyncStorage.setItem('hereabouts.outbox', storedQueue!);
    jest.setSystemTime(Date.now() + elapsedMs);
    await act(async () => useOutboxStore.persist.rehydrate());
    await connect();
  }

  it('sends the stored queue', async () => {
    await restoreQueue(60_000);

    expect(getSentIds()).toEqual(['first']);
  });

  it('fails a message that is older than five minutes', async () => {
    await restoreQueue(QUEUE_TIMEOUT_MS);

    expect([getSentIds(), getErrorCodes()]).toEqual([[], ['message_timeout']]);
  });
});

it('erases the queue on sign-out', async () => {
  await enqueue('first');

  await act(endSession);

  expect(await AsyncStorage.getItem('hereabouts.outbox')).not.toContain('Hello');
});
