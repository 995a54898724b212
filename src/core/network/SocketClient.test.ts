import { focusManager, onlineManager } from '@tanstack/react-query';

import { FakeWebSocket } from '@test/fakes/FakeWebSocket';
import { getRequests, mockApi } from '@test/mockApi';

import { saveCredentials } from '../session';
import { REQUEST_TIMEOUT_MS, setServerUrl } from './apiClient';
import { getBackoffMs, HEARTBEAT_INTERVAL_MS, SocketClient } from './SocketClient';

const CREDENTIALS = { userId: 'user-mara', accessToken: 'old-token', refreshToken: 'refresh' };
const FIRST_BACKOFF_MS = 1_000;

const getSocket = () => FakeWebSocket.instances.at(-1)!;

let stopClient: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  setServerUrl('https://api.hereabouts.test');
  stopClient = new SocketClient().start();
});

afterEach(() => {
  stopClient();
  focusManager.setFocused(undefined);
});

it('connects a guest without a subprotocol', () => {
  expect(getSocket()).toMatchObject({ url: 'wss://api.hereabouts.test/ws', protocols: [] });
});

it('reconnects with the token as a subprotocol after sign-in', async () => {
  await saveCredentials(CREDENTIALS);

  expect(getSocket().protocols).toEqual(['bearer', 'old-token']);
  expect(FakeWebSocket.instances[0]!.readyState).toBe(FakeWebSocket.CLOSED);
});

it.each([
  [0, 500, 1_000],
  [3, 4_000, 8_000],
  [2_000, 15_000, 30_000],
])('spreads the backoff after %d failures from %d to %d ms', (failureCount, minMs, maxMs) => {
  const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  expect([getBackoffMs(failureCount), getBackoffMs(failureCount)]).toEqual([minMs, maxMs]);
  random.mockRestore();
});

it('waits longer after each failure', () => {
  getSocket().close(1006);
  jest.advanceTimersByTime(FIRST_BACKOFF_MS);
  getSocket().close(1006);

  jest.advanceTimersByTime(FIRST_BACKOFF_MS - 1);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('refreshes a rejected token and reconnects with the new one', async () => {
  mockApi.onPost('/auth/refresh').reply(200, { accessToken: 'new-token', refreshToken: 'next' });
  await saveCredentials(CREDENTIALS);

  getSocket().close(4401);
  await jest.advanceTimersByTimeAsync(FIRST_BACKOFF_MS);

  expect(getSocket().protocols).toEqual(['bearer', 'new-token']);
});

it('does not refresh again when a request has already replaced the token', async () => {
  await saveCredentials(CREDENTIALS);
  await saveCredentials({ ...CREDENTIALS, accessToken: 'new-token' });

  getSocket().close(4401);
  await jest.advanceTimersByTimeAsync(FIRST_BACKOFF_MS);

  expect(getRequests('post', '/auth/refresh')).toEqual([]);
});

it('replaces a connection that does not answer a ping', () => {
  const deadSocket = getSocket();
  deadSocket.open();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS + FIRST_BACKOFF_MS);

  expect(deadSocket.sentFrames).toEqual([{ type: 'ping' }]);
  expect(getSocket()).not.toBe(deadSocket);
});

it('keeps a connection that answers a ping', () => {
  getSocket().open();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  getSocket().receive({ type: 'pong' });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + FIRST_BACKOFF_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('replaces a connection whose handshake hangs', () => {
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + FIRST_BACKOFF_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it.each([
  ['in the background', (isActive: boolean) => focusManager.setFocused(isActive)],
  ['while offline', (isActive: boolean) => onlineManager.setOnline(isActive)],
])('stays closed %s, and reconnects at once afterwards', (_name, setActive) => {
  setActive(false);
  jest.advanceTimersByTime(600_000);
  expect(FakeWebSocket.instances.map(({ readyState }) => readyState)).toEqual([
    FakeWebSocket.CLOSED,
  ]);

  setActive(true);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('closes a discarded connection whose handshake completes afterwards', () => {
  const discardedSocket = getSocket();
  focusManager.setFocused(false);

  discardedSocket.open();

  expect(discardedSocket.readyState).toBe(FakeWebSocket.CLOSED);
});
