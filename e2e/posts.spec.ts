import {
  createPhotoFile,
  createUser,
  expect,
  readCalendarEntries,
  test,
  uploadPhoto,
} from './support';
import { buildEventDetails, createPost } from './support/posts';

async function createPostWithTwoPhotos(position) {
  const author = await createUser('Lena');
  const post = await createPost(author, position);
  await uploadPhoto(author, `/posts/${post.id}/photos`, createPhotoFile('brown'));
  await uploadPhoto(author, `/posts/${post.id}/photos`, createPhotoFile('green'));
  return post;
}

async function dragAcrossPhoto(page, from, to) {
  await page.getByRole('dialog').waitFor();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

test('swiping to a photo clears its unseen ring, also after a restart', async ({
  openApp,
  position,
}) => {
  const post = await createPostWithTwoPhotos(position);
  const page = await openApp({ path: `/posts/${post.id}` });
  await expect(page.getByRole('button', { name: 'Open photo 2 of 2, not seen yet' })).toBeVisible();

  await page.getByRole('button', { name: 'Open photo 1 of 2' }).first().click();
  await dragAcrossPhoto(page, { x: 320, y: 400 }, { x: 60, y: 400 });
  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Open photo 2 of 2', exact: true })).toBeVisible();
});

test('swiping down closes the photo card', async ({ openApp, position }) => {
  const post = await createPostWithTwoPhotos(position);
  const page = await openApp({ path: `/posts/${post.id}` });
  await page.getByRole('button', { name: 'Open photo 1 of 2' }).first().click();

  await dragAcrossPhoto(page, { x: 200, y: 350 }, { x: 200, y: 620 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance 4: the third "gone" vote against one "seen" resolves an alert for an hour', async ({
  openApp,
  position,
}) => {
  const alert = await createPost(await createUser(), position, {
    kind: 'alert',
    alertType: 'traffic',
  });
  for (const vote of ['seen', 'gone', 'gone']) {
    await (await createUser()).api.post(`/posts/${alert.id}/vote`, { vote });
  }
  const user = await createUser();
  const page = await openApp({ user, path: `/posts/${alert.id}` });

  await page.getByRole('checkbox', { name: "It's gone · 2" }).click();

  await expect(page.getByText(/This alert is resolved/)).toBeVisible();
  const { data } = await user.api.get(`/posts/${alert.id}`);
  expect(Date.parse(data.expiresAt) - Date.parse(data.alert.resolvedAt)).toBe(3_600_000);
});

test('a neighbour adds a sighting, and the owner follows the trail and finds the dog', async ({
  openApp,
  openSecondApp,
  position,
}) => {
  const owner = await createUser('Lena');
  const alert = await createPost(owner, position, { kind: 'alert', alertType: 'lost_pet' });
  const neighbourPage = await openApp({
    user: await createUser('Jonas'),
    path: `/posts/${alert.id}`,
  });
  await neighbourPage.getByRole('checkbox', { name: /^I saw it/ }).click();
  await neighbourPage.getByRole('button', { name: 'Add the spot' }).click();
  await neighbourPage.getByRole('button', { name: 'Use this spot' }).click();
  await expect(neighbourPage.getByText('Your sighting is on the trail')).toBeVisible();

  const ownerPage = await openSecondApp({ user: owner, path: `/posts/${alert.id}` });
  await expect(ownerPage.getByRole('img', { name: 'Map with 1 sighting' })).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Found' }).click();
  await ownerPage.getByRole('dialog').getByRole('button', { name: 'Found' }).click();

  await expect(ownerPage.getByText(/This alert is resolved/)).toBeVisible();
});

test.describe('on a device in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('acceptance 12: Add to calendar makes one entry with the title and times', async ({
    openApp,
    position,
  }) => {
    const event = buildEventDetails();
    const post = await createPost(await createUser(), position, { kind: 'event', event });
    const page = await openApp({ path: `/posts/${post.id}` });

    await page.getByRole('button', { name: 'Add to calendar' }).click();
    await expect(page.getByText('In your calendar')).toBeVisible();
    await page.reload();

    await expect(page.getByText('In your calendar')).toBeVisible();
    expect(await readCalendarEntries(page)).toMatchObject([
      {
        title: event.title,
        startsAt: event.startsAt,
        endsAt: event.endsAt,
        timeZone: 'Europe/Madrid',
      },
    ]);
  });
});

test('a deleted post leaves My posts', async ({ openApp, position }) => {
  const user = await createUser();
  await createPost(user, position, { text: 'Free sofa' });
  const page = await openApp({ user, path: '/settings/posts' });

  await page.getByRole('button', { name: /Free sofa/ }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this post?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Nothing here yet')).toBeVisible();
});
