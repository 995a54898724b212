import type { InternalAxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/core/network';

/** Mocks the app's axios instance. A later handler for the same path replaces the earlier one. */
export const mockApi = new MockAdapter(apiClient, { onNoMatch: 'throwException' });

/** A test fails if this is not empty when it ends. */
export const unmockedRequests: string[] = [];

apiClient.interceptors.response.use(undefined, (error) => {
  if (error.isCouldNotFindMockError) unmockedRequests.push(`${error.method} ${error.url}`);
  throw error;
});

export function resetMockApi() {
  mockApi.reset();
  unmockedRequests.length = 0;
  // The badges are on many screens whose tests are about something else.
  mockApi.onGet('/threads/unread-count').reply(200, { unreadCount: 0 });
  mockApi.onGet('/me/notifications/unread-count').reply(200, { unreadCount: 0 });
}

export function getRequests(method: 'get' | 'post' | 'put' | 'patch' | 'delete', url: string) {
  return mockApi.history[method].filter(
    (request) => request.url === url,
  ) as InternalAxiosRequestConfig[];
}

/** Returns the parsed JSON bodies that the app sent to `url`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return getRequests(method, url).map((request) => JSON.parse(request.data));
}
