import { openAuthSessionAsync } from 'expo-web-browser';

import { nativeAuthBrowser } from './authBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CONSENT_URL = 'https://api.hereabouts.test/api/v1/auth/google/start';

it('resolves with the URL that the consent page redirected to', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'hereabouts://auth?code=abc' });

  expect(await nativeAuthBrowser.openConsentPage(CONSENT_URL)).toBe('hereabouts://auth?code=abc');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    CONSENT_URL,
    nativeAuthBrowser.getRedirectUrl(),
  );
});

it.each(['cancel', 'dismiss'])('resolves with null when the session ends with %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await nativeAuthBrowser.openConsentPage(CONSENT_URL)).toBeNull();
});
