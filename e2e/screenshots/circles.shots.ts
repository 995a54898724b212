import { captureScreen, createUser, expect, goOffline, goOnline, test } from '../support';
import { createCircle } from '../support/circles';
import { waitForMap } from '../support/map';
import { createPost } from '../support/posts';

const LONG_NAME = 'Parents of the Riverside Primary School, classes 3a and 3b';

async function createBuildingCircle(position: { lat: number; lng: number }) {
  const admin = await createUser('Mara');
  const members = await Promise.all(
    ['Tom', 'Priya', 'Maximiliane von Hohenberg-Schwarzenfeld'].map((name) => createUser(name)),
  );
  const circle = await createCircle(admin, position, { members });
  const values = { circleId: circle.id, locMode: 'exact' } as const;
  await createPost(admin, position, { ...values, text: 'The door code changes on Monday.' });
  await createPost(members[1]!, position, {
    ...values,
    balloonType: 'question',
    text: 'Did anyone take in a parcel for flat 4?',
  });
  return { admin, circle };
}

test('the tab for a guest, and an invitation link', async ({ openApp }) => {
  const page = await openApp({ path: '/circles' });
  await expect(page.getByText('Circles are for members')).toBeVisible();
  await captureScreen(page, 'circles-guest');

  await page.goto('/join/WEAVER27');
  await expect(page.getByText("You're invited to a circle")).toBeVisible();
  await captureScreen(page, 'circle-join-link', { small: true });
});

test('the empty tab, creating and joining', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/circles' });
  await expect(page.getByText('Keep it between neighbours')).toBeVisible();
  await captureScreen(page, 'circles-empty');

  await page.getByRole('button', { name: 'Start a circle' }).click();
  await page.getByRole('button', { name: 'Create circle' }).click();
  await expect(page.getByText('Give your circle a name.')).toBeVisible();
  await captureScreen(page, 'circle-create', { small: true });

  await page.goto('/join');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ZZZZ-9999');
  await page.getByRole('button', { name: 'Join circle' }).click();
  await expect(page.getByText(/No circle has that code/)).toBeVisible();
  await captureScreen(page, 'circle-join-unknown');
});

test("an admin's circle", async ({ openApp, position }) => {
  const { admin } = await createBuildingCircle(position);
  await createCircle(await createUser('Omar'), position, {
    name: LONG_NAME,
    radiusKm: 3,
    members: [admin],
  });
  const page = await openApp({ user: admin, path: '/circles' });
  await expect(page.getByText('Linden Street 12')).toBeVisible();
  await captureScreen(page, 'circles-list', { small: true });

  await page.getByRole('button', { name: /Linden Street 12/ }).click();
  await expect(page.getByText(/take in a parcel/)).toBeVisible();
  await captureScreen(page, 'circle-admin', { small: true });

  await page.getByRole('button', { name: 'Circle options' }).click();
  await captureScreen(page, 'circle-menu');
  await page.getByRole('button', { name: 'Edit name and zone' }).click();
  await captureScreen(page, 'circle-edit');
});

test('members, and removing one', async ({ openApp, position }) => {
  const { admin, circle } = await createBuildingCircle(position);
  const page = await openApp({ user: admin, path: `/circles/${circle.id}/members` });
  await expect(page.getByText('Priya')).toBeVisible();
  await captureScreen(page, 'circle-members', { small: true });

  await page.getByRole('button', { name: 'Options for Tom' }).click();
  await captureScreen(page, 'circle-member-menu');
  await page.getByRole('button', { name: 'Remove from circle' }).click();
  await captureScreen(page, 'circle-member-removal');
});

test("a member's circle without posts, offline, and after removal", async ({
  openApp,
  position,
}) => {
  const [admin, member] = [await createUser('Omar'), await createUser()];
  const circle = await createCircle(admin, position, {
    name: LONG_NAME,
    radiusKm: 1,
    members: [member],
  });
  const page = await openApp({ user: member, path: `/circles/${circle.id}` });
  await expect(page.getByText(/Nothing here right now/)).toBeVisible();
  await waitForMap(page);
  await goOffline(page);
  await captureScreen(page, 'circle-offline', { small: true });

  await admin.api.delete(`/circles/${circle.id}/members/${member.id}`);
  await goOnline(page);
  await expect(page.getByText('This circle is no longer available')).toBeVisible();
  await captureScreen(page, 'circle-unavailable');
});

test("choosing a post's audience", async ({ openApp, position }) => {
  const { admin } = await createBuildingCircle(position);
  const page = await openApp({ user: admin, path: '/compose' });
  await page.getByRole('button', { name: /Who can see it/ }).click();
  await expect(page.getByRole('radio', { name: 'Linden Street 12' })).toBeVisible();
  await captureScreen(page, 'circle-picker');
});
