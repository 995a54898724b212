import { randomUUID } from 'node:crypto';

import {
  createUser,
  expect,
  openAccountChooser,
  selectRadius,
  signInTestLogin,
  test,
} from './support';

test("acceptance 1: the guest's radius of 5 km survives sign-in", async ({ openApp }) => {
  const name = `Ana ${randomUUID().slice(0, 8)}`;
  const page = await openApp();
  await selectRadius(page, 5);

  await page.getByRole('button', { name: 'Account and settings' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  const chooser = await openAccountChooser(page);
  await chooser.getByLabel('Or any other name').fill(name);
  await chooser.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Edit profile')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('slider', { name: 'Radius' })).toHaveAttribute(
    'aria-valuetext',
    '5 km',
  );
  const { api } = await signInTestLogin(name);
  expect((await api.get('/me')).data.radiusKm).toBe(5);
});

test('cancelling consent leaves the guest on Sign-in', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });

  const chooser = await openAccountChooser(page);
  await chooser.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
});

test('a rejected access token is refreshed silently', async ({ openApp }) => {
  const user = await createUser('Mara');
  user.credentials.accessToken = 'rejected';

  const page = await openApp({ user, path: '/settings' });

  await expect(page.getByRole('button', { name: /Mara/ })).toBeVisible();
});

test('a rejected refresh token opens Sign-in', async ({ openApp }) => {
  const user = await createUser();
  await user.api.delete('/me');

  const page = await openApp({ user });

  await expect(page.getByText(/You've been signed out/)).toBeVisible();
});
