import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { SessionCredentials } from '@/core/session';

import { E2E_API_PORT } from '../../dev/scripts/environment';

export const SERVER_URL = `http://127.0.0.1:${E2E_API_PORT}`;

export interface TestUser {
  id: string;
  name: string;
  credentials: SessionCredentials;
  /** Calls the API as this user, with paths such as `/posts`. */
  api: AxiosInstance;
}

function createApiClient(accessToken?: string) {
  const client = axios.create({
    baseURL: `${SERVER_URL}/api/v1`,
    proxy: false,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  client.interceptors.response.use(undefined, ({ config, response, message }) => {
    throw new Error(`${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`);
  });
  return client;
}

/** Signs in as the test login `name`, such as a resident of the demo town. */
export async function signInTestLogin(name: string): Promise<TestUser> {
  const { data } = await createApiClient().post(`${SERVER_URL}/dev/test-token`, { name });
  const { accessToken, refreshToken, user } = data;
  return {
    id: user.id,
    name: user.displayName,
    credentials: { userId: user.id, accessToken, refreshToken },
    api: createApiClient(accessToken),
  };
}

/** Creates an account that no other test uses. */
export async function createUser(displayName = 'Mara'): Promise<TestUser> {
  const user = await signInTestLogin(`e2e${randomUUID().slice(0, 8)}`);
  await user.api.patch('/me', { displayName });
  return { ...user, name: displayName };
}
