import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useGuestRadiusStore } from '@/core/guestRadius';
import { RequestError } from '@/core/network';
import { startSession } from '@/core/session';
import { useAdapters, type AuthBrowser } from '@/platform';
import {
  checkServerHealth,
  getConsentUrl,
  redeemSignInCode,
  sendGuestRadius,
  type SignInResult,
} from '@/services/auth';
import { meQuery, type Me } from '@/services/me';

import { computeCodeChallenge, createCodeVerifier } from '../pkce';

/** Resolves with null if the user closed the consent page or refused. */
async function requestConsent(authBrowser: AuthBrowser): Promise<SignInResult | null> {
  // The system browser has no timeout of ours, and would show its own error page.
  await checkServerHealth();
  const codeVerifier = createCodeVerifier();
  const redirectUrl = await authBrowser.openConsentPage(
    getConsentUrl({
      codeChallenge: await computeCodeChallenge(codeVerifier),
      redirectUri: authBrowser.getRedirectUrl(),
    }),
  );
  if (!redirectUrl) return null;

  const query = new URL(redirectUrl).searchParams;
  const code = query.get('code');
  if (code) return redeemSignInCode({ code, codeVerifier });
  const errorCode = query.get('error') ?? 'sign_in_failed';
  if (errorCode === 'access_denied') return null;
  throw new RequestError({ code: errorCode, message: 'The consent redirect has no code.' });
}

async function applyGuestRadius({ user, accessToken }: SignInResult): Promise<Me> {
  const { radiusKm } = useGuestRadiusStore.getState();
  // A suspended account refuses every write, and must still be able to sign in.
  return radiusKm === null || user.isSuspended ? user : sendGuestRadius(radiusKm, accessToken);
}

export function useGoogleSignIn(): UseMutationResult<void, Error, void> {
  const { authBrowser } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const result = await requestConsent(authBrowser);
      if (!result) return;
      // The radius goes first, so that the map never shows the account's earlier one.
      const viewer = await applyGuestRadius(result);
      queryClient.setQueryData(meQuery.queryKey, viewer);
      const { accessToken, refreshToken } = result;
      await startSession({ userId: viewer.id, accessToken, refreshToken });
      useGuestRadiusStore.getState().clearRadius();
    },
  });
}
