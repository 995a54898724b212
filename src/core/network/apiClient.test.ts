import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { getRequests, mockApi } from '@test/mockApi';

import { restoreSession, startSession, useSessionStore } from '../session';
import { apiClient } from './apiClient';

const UNAUTHORIZED = { code: 'not_authenticated', message: 'The token has expired.' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

async function startExpiredSession() {
  const { tokenStorage } = createFakeAdapters();
  await restoreSession(tokenStorage);
  await startSession({ userId: 'user-1', accessToken: 'old-access', refreshToken: 'old-refresh' });
  mockApi
    .onGet('/me')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer new-access' ? [200, { id: 'user-1' }] : [401, UNAUTHORIZED],
    );
  return tokenStorage;
}

it('refreshes an expired token and repeats the request', async () => {
  const tokenStorage = await startExpiredSession();
  mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  expect((await apiClient.get('/me')).data).toEqual({ id: 'user-1' });
  expect(JSON.parse(await tokenStorage.read())).toMatchObject(NEW_TOKENS);
});

it('shares one refresh between concurrent requests', async () => {
  await startExpiredSession();
  mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await Promise.all([apiClient.get('/me'), apiClient.get('/me'), apiClient.get('/me')]);

  expect(getRequests('post', '/auth/refresh')).toHaveLength(1);
});

it('clears the token when the refresh is rejected', async () => {
  const tokenStorage = await startExpiredSession();
  mockApi.onPost('/auth/refresh').reply(401, UNAUTHORIZED);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(useSessionStore.getState().status).toBe('expired');
  expect(await tokenStorage.read()).toBeNull();
});

it('clears the token when the repeated request gets a 401 too', async () => {
  await startExpiredSession();
  mockApi.onPost('/auth/refresh').reply(200, { accessToken: 'revoked', refreshToken: 'revoked' });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().status).toBe('expired');
});

it('keeps the session when the refresh cannot reach the server', async () => {
  await startExpiredSession();
  mockApi.onPost('/auth/refresh').networkError();

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'network_unreachable' });

  expect(useSessionStore.getState().status).toBe('member');
});

it("reports a proxy's error page as service_unavailable", async () => {
  mockApi.onGet('/health').reply(502, '<html>Bad Gateway</html>');

  await expect(apiClient.get('/health')).rejects.toMatchObject({ code: 'service_unavailable' });
});
