import { captureScreen, createUser, expect, goOffline, suspendRequests, test } from '../support';

const CIRCLE_ID = '00000000-0000-4000-8000-000000000000';

/** The members-only screens, each with the request that it cannot render without. */
const SCREENS = [
  { name: 'messages', path: '/messages', request: 'threads' },
  { name: 'circles', path: '/circles', request: 'circles?*' },
  { name: 'circle', path: `/circles/${CIRCLE_ID}`, request: `circles/${CIRCLE_ID}` },
  { name: 'inbox', path: '/inbox', request: 'me/notifications' },
  {
    name: 'notification-settings',
    path: '/settings/notifications',
    request: 'me/notification-preferences',
  },
  { name: 'blocks', path: '/settings/blocked', request: 'me/blocks' },
  { name: 'profile', path: '/settings/profile', request: 'me' },
  { name: 'business-editor', path: '/settings/business', request: 'me/business' },
  { name: 'business-pro', path: '/settings/pro', request: 'me/business' },
];

for (const { name, path, request } of SCREENS) {
  test(`${name} without data: loading, failed and offline`, async ({ openApp, page }) => {
    const url = `**/api/v1/${request}`;
    await suspendRequests(page, url);
    await openApp({ user: await createUser(), path });
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await page.route(url, (route) => route.abort());
    await page.reload();
    await expect(page.getByText("Couldn't load this")).toBeVisible();
    await captureScreen(page, `${name}-load-failed`);

    await goOffline(page);
    await page.getByRole('button', { name: 'Retry' }).last().click();
    await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
    await captureScreen(page, `${name}-offline-uncached`);
  });
}

test('a members-only screen for a guest', async ({ openApp }) => {
  const page = await openApp({ path: '/settings/blocked' });
  await expect(page.getByText('Sign in to join in')).toBeVisible();
  await captureScreen(page, 'blocks-guest');
});
