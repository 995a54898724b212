import {
  captureScreen,
  createUser,
  expect,
  goOffline,
  SERVER_URL,
  signInOnWebPage,
  test,
} from '../support';

test('sign-in', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  await expect(page.getByText('Welcome to Hereabouts')).toBeVisible();
  await captureScreen(page, 'sign-in', { small: true });

  await page.route('**/health', () => {});
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await expect(page.getByText(/That took too long/)).toBeVisible();
  await captureScreen(page, 'sign-in-timeout');

  await goOffline(page);
  await expect(page.getByText(/Connect to sign in/)).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in after an expired session', async ({ openApp }) => {
  const user = await createUser();
  await user.api.delete('/me');
  const page = await openApp({ user });
  await expect(page.getByText(/You've been signed out/)).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('sign-in on the web pages', async ({ page }) => {
  await page.goto(`${SERVER_URL}/account/sign-in`);
  await captureScreen(page, 'web-account-chooser');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('You cancelled the sign-in.')).toBeVisible();
  await captureScreen(page, 'web-sign-in-failed');

  await page.goto(`${SERVER_URL}/account/delete`);
  await signInOnWebPage(page, 'Maya');
  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureScreen(page, 'web-delete-account', { small: true });

  await page.goto(`${SERVER_URL}/admin/`);
  await captureScreen(page, 'web-admin-not-moderator');
});
