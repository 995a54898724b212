import { createHash } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useGuestRadiusStore } from '@/core/guestRadius';
import { expireSession, useSessionStore } from '@/core/session';
import { buildMe } from '@test/builders/account';
import { buildConfig } from '@test/builders/config';
import { getRequestBodies, getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { SignInScreen } from './SignInScreen';

function mockSignIn(user = buildMe()) {
  mockApi.onGet('/health').reply(200, { status: 'ok' });
  mockApi
    .onPost('/auth/google')
    .reply(200, { accessToken: 'access', refreshToken: 'refresh', user });
}

const getGoogleButton = () => screen.findByRole('button', { name: 'Continue with Google' });
const pressGoogleButton = async () => fireEvent.press(await getGoogleButton());
const getSessionStatus = () => useSessionStore.getState().status;
const waitForMember = () => waitFor(() => expect(getSessionStatus()).toBe('member'));

beforeEach(() => mockSignIn());

it('returns to the previous screen after sign-in', async () => {
  const { navigation } = await renderScreen(SignInScreen);

  await pressGoogleButton();

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});

it('keeps the tokens in the token storage', async () => {
  const { adapters } = await renderScreen(SignInScreen);

  await pressGoogleButton();
  await waitForMember();

  expect(JSON.parse((await adapters.tokenStorage.read())!)).toEqual({
    userId: buildMe().id,
    accessToken: 'access',
    refreshToken: 'refresh',
  });
});

it('redeems the code with the verifier of the challenge that it sent', async () => {
  const { adapters } = await renderScreen(SignInScreen);

  await pressGoogleButton();
  await waitForMember();

  const consentUrl = new URL(adapters.authBrowser.openConsentPage.mock.calls[0]![0]);
  const [{ codeVerifier }] = getRequestBodies('post', '/auth/google');
  expect(consentUrl.searchParams.get('codeChallenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

describe('guest radius', () => {
  it('is sent to the account', async () => {
    mockApi.onPatch('/me').reply(200, buildMe({ radiusKm: 5 }));
    useGuestRadiusStore.getState().setRadiusKm(5);
    await renderScreen(SignInScreen);

    await pressGoogleButton();
    await waitForMember();

    expect(getRequestBodies('patch', '/me')).toEqual([{ radiusKm: 5 }]);
  });

  it('leaves the account alone if the guest set none', async () => {
    await renderScreen(SignInScreen);

    await pressGoogleButton();
    await waitForMember();

    expect(getRequests('patch', '/me')).toEqual([]);
  });

  it('is kept if sending it fails', async () => {
    mockApi.onPatch('/me').networkError();
    useGuestRadiusStore.getState().setRadiusKm(5);
    await renderScreen(SignInScreen);

    await pressGoogleButton();
    await screen.findByRole('button', { name: 'Retry' });

    expect(useGuestRadiusStore.getState().radiusKm).toBe(5);
  });

  it('does not stop a suspended user from signing in', async () => {
    mockSignIn(buildMe({ isSuspended: true }));
    useGuestRadiusStore.getState().setRadiusKm(5);
    await renderScreen(SignInScreen);

    await pressGoogleButton();
    await waitForMember();

    expect(getRequests('patch', '/me')).toEqual([]);
  });
});

it('signs in on Retry after the 10 s timeout', async () => {
  mockApi.onGet('/health').timeout();
  await renderScreen(SignInScreen);
  await pressGoogleButton();
  await screen.findByText(/That took too long/);
  mockSignIn();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitForMember();
  expect(getRequests('get', '/health')[0]?.timeout).toBe(10_000);
});

it.each([
  ['closes the browser', null],
  ['refuses consent', 'hereabouts://auth?error=access_denied'],
])('shows no error when the user %s', async (_action, redirectUrl) => {
  const { adapters } = await renderScreen(SignInScreen);
  adapters.authBrowser.openConsentPage.mockResolvedValue(redirectUrl);

  await pressGoogleButton();
  await waitFor(() => expect(adapters.authBrowser.openConsentPage).toHaveBeenCalled());
  await getGoogleButton();

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  expect(getSessionStatus()).toBe('guest');
});

it('explains an error that the server redirects with', async () => {
  const { adapters } = await renderScreen(SignInScreen);
  adapters.authBrowser.openConsentPage.mockResolvedValue(
    'hereabouts://auth?error=google_unavailable',
  );

  await pressGoogleButton();

  expect(await screen.findByText(/Google isn't answering/)).toBeOnTheScreen();
});

it('says that the device is offline', async () => {
  await renderScreen(SignInScreen);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it('explains an expired session', async () => {
  await renderScreen(SignInScreen);

  await act(expireSession);

  expect(screen.getByText(/You've been signed out/)).toBeOnTheScreen();
});

it("opens the operator's terms", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(SignInScreen);

  fireEvent.press(screen.getByRole('link', { name: 'Terms of use' }));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(buildConfig().termsUrl));
});
