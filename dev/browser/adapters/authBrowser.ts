import type { AuthBrowser } from '@/platform';

// public/auth-callback.html posts its URL on this channel.
const CHANNEL_NAME = 'auth-callback';
const CLOSE_POLL_INTERVAL_MS = 300;

export const browserAuthBrowser: AuthBrowser = {
  getRedirectUrl: () => `${window.location.origin}/auth-callback.html`,

  openConsentPage: (url) =>
    new Promise((resolve, reject) => {
      const popup = window.open(url, '_blank', 'popup,width=420,height=720');
      if (!popup) return reject(new Error('window.open was blocked for the consent page'));

      const channel = new BroadcastChannel(CHANNEL_NAME);
      const finish = (redirectUrl: string | null) => {
        clearInterval(closePoll);
        channel.close();
        popup.close();
        resolve(redirectUrl);
      };
      const closePoll = setInterval(() => popup.closed && finish(null), CLOSE_POLL_INTERVAL_MS);
      channel.onmessage = (event: MessageEvent<string>) => finish(event.data);
    }),
};
