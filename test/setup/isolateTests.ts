import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/core/network';

import { FakeWebSocket } from '../fakes/FakeWebSocket';
import { resetMockApi, unmockedRequests } from '../mockApi';

const ASYNC_QUERY_TIMEOUT_MS = 20_000;

// Whether a late store update lands inside act() depends on the machine's speed.
const ACT_WARNING = /not wrapped in act|not configured to support act/;

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaultOptions.queries, retry: false, gcTime: Infinity },
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

let consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  const message = format(...values);
  if (!ACT_WARNING.test(message)) consoleMessages.push(message);
}

beforeEach(async () => {
  for (const store of jest.requireMock('zustand').createdStores) {
    store.setState(store.getInitialState(), true);
  }
  await AsyncStorage.clear();
  for (const store of jest.requireMock('zustand').createdStores) await store.persist?.rehydrate();
  onlineManager.setOnline(true);
  resetMockApi();
  FakeWebSocket.install();
  consoleMessages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  jest.useRealTimers();
  jest.clearAllMocks();
  expect({ unmockedRequests, consoleMessages }).toEqual({
    unmockedRequests: [],
    consoleMessages: [],
  });
});
