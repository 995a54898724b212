import { captureScreen, createUser, expect, goOffline, signInTestLogin, test } from '../support';

test('settings of a business owner', async ({ openApp }) => {
  const page = await openApp({ user: await signInTestLogin('Sofia'), path: '/settings' });
  await expect(page.getByText('Business Pro')).toBeVisible();
  await captureScreen(page, 'settings', { small: true });

  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');
});

test('settings of a guest', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  await expect(page.getByText("You're browsing as a guest")).toBeVisible();
  await captureScreen(page, 'settings-guest');
});

test('settings while offline', async ({ openApp }) => {
  const user = await createUser('Maximiliane Alexandra von Hohenlohe-Langenburg');
  const page = await openApp({ user, path: '/settings' });
  await expect(page.getByText('Activate business')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'settings-offline', { small: true });
});

test('settings of a suspended user', async ({ openApp, page }) => {
  const user = await createUser();
  const { data } = await user.api.get('/me');
  await page.route('**/v1/me', (route) => route.fulfill({ json: { ...data, isSuspended: true } }));
  await openApp({ user, path: '/settings' });
  await expect(page.getByText(/Your account is suspended/)).toBeVisible();
  await captureScreen(page, 'settings-suspended');
});

test('settings that fail to load', async ({ openApp, page }) => {
  await page.route('**/v1/me', () => {});
  await openApp({ user: await createUser(), path: '/settings' });
  await captureScreen(page, 'settings-loading');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'settings-error');
});

test('settings profile', async ({ openApp }) => {
  const user = await signInTestLogin('Maya');
  const page = await openApp({ user, path: '/settings/profile', isCameraDenied: true });
  await expect(page.getByLabel('Display name')).toBeVisible();
  await captureScreen(page, 'profile', { small: true });

  await page.getByRole('button', { name: /(Add|Change) photo/ }).click();
  await captureScreen(page, 'profile-photo-menu');

  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'profile-camera-denied');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByLabel('Display name').fill(' ');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText("This can't be empty.")).toBeVisible();
  await captureScreen(page, 'profile-error');
});

test('settings account deletion', async ({ openApp }) => {
  const user = await signInTestLogin('Maya');
  const page = await openApp({ user, path: '/settings/delete-account' });
  await expect(page.getByText("This can't be undone")).toBeVisible();
  await captureScreen(page, 'delete-account', { small: true });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'delete-account-confirmation');
});
