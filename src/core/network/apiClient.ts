import { create, isAxiosError, isCancel } from 'axios';

import {
  expireSession,
  saveCredentials,
  useSessionStore,
  type SessionCredentials,
} from '../session';
import { RequestError, toRequestError } from './RequestError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends no bearer token, and does not refresh the session after a 401. */
    skipAuthentication?: boolean;
    isRetryAfterRefresh?: boolean;
  }
}

export const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** `serverUrl` is the server's origin, such as `https://api.example.org`. */
export function setServerUrl(serverUrl: string): void {
  apiClient.defaults.baseURL = `${serverUrl.replace(/\/$/, '')}/api/v1`;
}

const getCredentials = (): SessionCredentials | null => useSessionStore.getState().credentials;

export function getAuthorizationHeaders(): Record<string, string> | undefined {
  const credentials = getCredentials();
  return credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : undefined;
}

async function rotateTokens(): Promise<void> {
  const credentials = getCredentials();
  if (!credentials) return;
  try {
    const { data } = await apiClient.post<Omit<SessionCredentials, 'userId'>>(
      '/auth/refresh',
      { refreshToken: credentials.refreshToken },
      { skipAuthentication: true },
    );
    // The user may have signed out while the request was in flight.
    if (getCredentials() !== credentials) return;
    const { accessToken, refreshToken } = data;
    await saveCredentials({ userId: credentials.userId, accessToken, refreshToken });
  } catch (error) {
    const isRejected = error instanceof RequestError && error.status === 401;
    if (isRejected && getCredentials() === credentials) await expireSession();
    throw error;
  }
}

let pendingRefresh: Promise<void> | null = null;

/** Rotates the tokens. Concurrent callers share one request, as a refresh token is single-use. */
export function refreshSession(): Promise<void> {
  pendingRefresh ??= rotateTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

apiClient.interceptors.request.use((config) => {
  if (!config.skipAuthentication) {
    config.headers.Authorization = getAuthorizationHeaders()?.Authorization;
  }
  return config;
});

apiClient.interceptors.response.use(undefined, async (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const { config, response } = error;
  const sentAuthorization = config?.headers.Authorization;
  if (response?.status !== 401 || !config || !sentAuthorization) throw toRequestError(error);

  const isCurrentToken = sentAuthorization === getAuthorizationHeaders()?.Authorization;
  if (config.isRetryAfterRefresh) {
    if (isCurrentToken) await expireSession();
    throw toRequestError(error);
  }
  if (isCurrentToken) await refreshSession();
  return apiClient.request({ ...config, isRetryAfterRefresh: true });
});
