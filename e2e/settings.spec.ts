import { randomUUID } from 'node:crypto';

import {
  choosePhotos,
  createPhotoFile,
  createUser,
  expect,
  SERVER_URL,
  signInOnWebPage,
  signInTestLogin,
  test,
} from './support';

test('a new name shows in Settings', async ({ openApp }) => {
  const page = await openApp({ user: await createUser('Mara'), path: '/settings' });

  await page.getByText('Edit profile').click();
  await page.getByLabel('Display name').fill('Mara 🎈');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Mara 🎈/ })).toBeVisible();
});

test('an uploaded photo becomes the avatar', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/profile' });

  await page.getByRole('button', { name: 'Add photo' }).click();
  await choosePhotos(page, [createPhotoFile()], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );

  await expect(page.getByRole('button', { name: 'Change photo' }).locator('img')).toBeVisible();
});

test("signing out leaves none of the user's data on the device", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const { email } = (await user.api.get('/me')).data;
  await expect.poll(readStorage).toContain(email);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Sign out', { exact: true }).click();

  await expect.poll(readStorage).not.toMatch(new RegExp(`${user.id}|${email}`));
});

test('deleting the account in the app invalidates its token', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings/delete-account' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow(/401/);
});

test('deleting the account on the web page invalidates its token', async ({ page }) => {
  const user = await signInTestLogin(`Ana ${randomUUID().slice(0, 8)}`);
  await page.goto(`${SERVER_URL}/account/delete`);

  await signInOnWebPage(page, user.name);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow(/401/);
});
