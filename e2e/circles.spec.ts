import type { Page } from '@playwright/test';

import { createUser, expect, openAccountChooser, test } from './support';
import { createCircle } from './support/circles';
import { getMessageField, getPublishButton } from './support/compose';
import { createPost } from './support/posts';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test("acceptance 11: a non-member sees none of a circle's posts over its zone", async ({
  openApp,
  openSecondApp,
  position,
}) => {
  const [admin, member, outsider] = [await createUser(), await createUser(), await createUser()];
  const circle = await createCircle(admin, position, { members: [member] });
  const north = { ...position, lat: position.lat + 0.004 };
  const south = { ...position, lat: position.lat - 0.004 };
  await createPost(admin, north, { text: 'Spare key', locMode: 'exact', circleId: circle.id });
  await createPost(admin, south, { text: 'Street party', locMode: 'exact' });

  const memberPage = await openSecondApp({ user: member });
  await expect(getButton(memberPage, /Spare key/)).toBeVisible();

  const page = await openApp({ user: outsider });
  await expect(getButton(page, /Street party/)).toBeVisible();
  await expect(getButton(page, /Spare key/)).toHaveCount(0);
});

test("an admin starts a building's circle, posts in it and removes a member", async ({
  openApp,
  openSecondApp,
}) => {
  const page = await openApp({ user: await createUser('Mara'), path: '/circles' });
  await getButton(page, 'Start a circle').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Linden Street 12');
  await getButton(page, 'Move the centre').click();
  await getButton(page, 'Use this spot').click();
  const inviteCode = await page.getByText(/^\w{4}-\w{4}$/).innerText();
  await getButton(page, 'Create circle').click();
  await getButton(page, 'Post to this circle').click();
  await getMessageField(page).fill('The door code changes on Monday');
  await getPublishButton(page).click();
  await expect(page).toHaveURL(/\/posts\//);
  await getButton(page, 'Back').click();

  const tomPage = await openSecondApp({ user: await createUser('Tom'), path: '/circles' });
  await getButton(tomPage, 'Join with a code').click();
  await tomPage.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode.toLowerCase());
  await getButton(tomPage, 'Join circle').click();
  await expect(getButton(tomPage, /The door code changes/)).toBeVisible();

  await getButton(page, /You're the admin/).click();
  await getButton(page, 'Options for Tom').click();
  await getButton(page, 'Remove from circle').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();

  await tomPage.reload();
  await expect(tomPage.getByText('This circle is no longer available')).toBeVisible();
  await tomPage.goto(`/join/${inviteCode}`);
  await getButton(tomPage, 'Join circle').click();
  await expect(tomPage.getByText(/You were removed from this circle/)).toBeVisible();
});

test('a guest follows an invitation link, signs in and joins', async ({ openApp, position }) => {
  const circle = await createCircle(await createUser(), position);
  const page = await openApp({ path: `/join/${circle.inviteCode}` });

  await getButton(page, 'Sign in to join').click();
  const chooser = await openAccountChooser(page);
  await chooser.getByLabel('Or any other name').fill(`Invited ${circle.inviteCode}`);
  await chooser.getByRole('button', { name: 'Continue' }).click();
  await getButton(page, 'Join circle').click();

  await expect(page.getByRole('heading', { name: circle.name })).toBeVisible();
});

test('an admin hands the circle over and leaves', async ({ openApp, position }) => {
  const admin = await createUser('Mara');
  await createCircle(admin, position, { members: [await createUser('Tom')] });
  const page = await openApp({ user: admin, path: '/circles' });

  await getButton(page, /Linden Street 12/).click();
  await getButton(page, /2 members/).click();
  await getButton(page, 'Options for Tom').click();
  await getButton(page, 'Make admin').click();
  await page.getByLabel('Make Tom the admin?').getByRole('button', { name: 'Make admin' }).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Tom is the admin/)).toBeVisible();
  await getButton(page, 'Circle options').click();
  await getButton(page, 'Leave circle').click();
  await getButton(page, 'Leave').click();

  await expect(page.getByText('Keep it between neighbours')).toBeVisible();
});
