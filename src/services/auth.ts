import { apiClient } from '@/core/network';

import type { Me } from './me';
import type { ApiSchemas } from './types';

export type SignInResult = ApiSchemas['SignInResult'];

const WITHOUT_SESSION = { skipAuthentication: true };

export async function checkServerHealth(): Promise<void> {
  await apiClient.get('/health', WITHOUT_SESSION);
}

export function getConsentUrl(params: { codeChallenge: string; redirectUri: string }): string {
  return apiClient.getUri({ url: '/auth/google/start', params });
}

export async function redeemSignInCode(body: ApiSchemas['SignInRequest']): Promise<SignInResult> {
  return (await apiClient.post<SignInResult>('/auth/google', body, WITHOUT_SESSION)).data;
}

/** Takes the token as a parameter because it runs before the session starts. */
export async function sendGuestRadius(radiusKm: number, accessToken: string): Promise<Me> {
  const options = { ...WITHOUT_SESSION, headers: { Authorization: `Bearer ${accessToken}` } };
  return (await apiClient.patch<Me>('/me', { radiusKm }, options)).data;
}

export async function revokeRefreshToken(refreshToken: string): Promise<void> {
  await apiClient.post('/auth/logout', { refreshToken }, WITHOUT_SESSION);
}
