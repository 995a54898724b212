import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../adapters';

// Must be in the server's redirect allowlist.
const REDIRECT_URL = 'hereabouts://auth';

export const nativeAuthBrowser: AuthBrowser = {
  getRedirectUrl: () => REDIRECT_URL,
  async openConsentPage(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URL);
    return result.type === 'success' ? result.url : null;
  },
};
