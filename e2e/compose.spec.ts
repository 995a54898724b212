import { createUser, expect, goOffline, goOnline, test, type TestUser } from './support';
import { createBusiness, grantPro } from './support/businesses';
import { addPhotos, chooseCover, getMessageField, getPublishButton } from './support/compose';
import { clickSlider } from './support/slider';

const TEXT = 'Best pastries in town';
const DETAIL_URL = /\/posts\/[\da-f-]{36}$/;

const listOwnPosts = async (user: TestUser) => (await user.api.get('/me/posts')).data.results;

test('acceptance 2: a balloon with its second photo as cover gets a pin and shows that photo first', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user });
  await page.getByRole('button', { name: 'New post' }).click();
  await getMessageField(page).fill(TEXT);
  await addPhotos(page, ['brown', 'amber']);
  await page.getByRole('button', { name: 'Photo 2' }).click();
  await page.getByRole('textbox', { name: 'Describe this photo' }).fill('The second photo');
  await page.getByRole('button', { name: 'Use as cover' }).click();

  await getPublishButton(page).click();

  await expect(page).toHaveURL(DETAIL_URL);
  const firstPhoto = page.getByRole('button', { name: /Open photo 1 of 2/ }).first();
  await expect(firstPhoto.getByAltText('The second photo')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: `Notice: ${TEXT}` })).toBeVisible();
});

test('acceptance 3: a fifth photo cannot be added', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/compose' });

  await addPhotos(page, ['brown', 'amber', 'green', 'violet']);

  await expect(page.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  await expect(page.getByText('Maximum 4')).toBeVisible();
});

test('acceptance 7: a business without Pro sees locked controls and an upgrade prompt', async ({
  openApp,
  position,
}) => {
  const user = await createUser();
  await createBusiness(user, position);
  const page = await openApp({ user, path: '/compose' });

  for (const feature of ['Schedule', 'Duplicate', 'Ideas']) {
    await expect(page.getByRole('button', { name: `${feature}, locked` })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Ideas, locked' }).click();

  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
});

test('acceptance 8: a 3 h business balloon expires 3 h after publishing', async ({
  openApp,
  position,
}) => {
  const user = await createUser();
  await createBusiness(user, position);
  await grantPro(user);
  const page = await openApp({ user, path: '/compose' });
  await getMessageField(page).fill(TEXT);
  await page.getByRole('switch', { name: 'Post as Corner Bakery' }).click();
  await clickSlider(page.getByRole('slider', { name: 'Stays on the map for' }), (3 - 1) / (24 - 1));
  await expect(page.getByText('Stays on the map for 3 h')).toBeVisible();

  await getPublishButton(page).click();

  await expect(page).toHaveURL(DETAIL_URL);
  const [post] = await listOwnPosts(user);
  expect(Date.parse(post.expiresAt) - Date.parse(post.publishAt)).toBe(3 * 3_600_000);
});

test('acceptance 10: offline saves the draft and disables Publish until reconnected', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createUser() });
  await expect(page.getByRole('button', { name: 'New post' })).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: 'New post' }).click();

  await getMessageField(page).fill(TEXT);

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(getPublishButton(page)).toBeDisabled();
  await goOnline(page);
  await expect(getPublishButton(page)).toBeEnabled();
});

test('a draft keeps its text, photos and cover across a restart', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/compose' });
  await getMessageField(page).fill(TEXT);
  await addPhotos(page, ['brown', 'amber']);
  await chooseCover(page, 2);
  await expect(page.getByRole('button', { name: 'Photo 2, cover' })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(getMessageField(page)).toHaveValue(TEXT);
  await expect(page.getByRole('button', { name: 'Photo 2, cover' })).toBeVisible();
});

test('a lost response and a restart still make one post with its photo', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/compose' });
  await getMessageField(page).fill(TEXT);
  await addPhotos(page, ['amber']);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/api/v1/posts', dropResponse, { times: 1 });
  await getPublishButton(page).click();
  await expect(page.getByText("We couldn't confirm your post")).toBeVisible();
  expect(await listOwnPosts(user)).toHaveLength(1);

  await page.reload();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page).toHaveURL(DETAIL_URL);
  expect(await listOwnPosts(user)).toMatchObject([{ text: TEXT, photos: [{ width: 640 }] }]);
});

test('an alert takes three taps after the plus button', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user });
  await page.getByRole('button', { name: 'New post' }).click();

  await page.getByRole('radio', { name: 'Alert' }).click();
  await page.getByRole('radio', { name: 'Danger' }).click();
  await getPublishButton(page).click();

  await expect(page).toHaveURL(DETAIL_URL);
  expect(await listOwnPosts(user)).toMatchObject([{ alertType: 'danger' }]);
});

test("an event is stored with the times chosen in the device's time zone", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/compose?kind=event' });
  const day = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
  await page.getByRole('textbox', { name: 'Title' }).fill('Jazz in the park');
  await page.getByRole('textbox', { name: 'Description' }).fill('Bring a blanket.');
  await page.getByLabel('Starts').fill(`${day}T19:30`);

  await getPublishButton(page).click();

  await expect(page).toHaveURL(DETAIL_URL);
  const [{ event }] = await listOwnPosts(user);
  const localStart = new Date(event.startsAt).toLocaleString('sv', { timeZone: event.timeZone });
  expect(localStart).toBe(`${day} 19:30:00`);
});

test('with coarse location, a post goes to the point chosen on the map', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, isLocationCoarse: true });
  await page.getByRole('button', { name: 'New post' }).click();
  await getMessageField(page).fill(TEXT);

  await getPublishButton(page).click();
  await page.getByRole('button', { name: 'Use this spot' }).click();
  await expect(page.getByText('Chosen spot')).toBeVisible();
  await getPublishButton(page).click();

  await expect(page).toHaveURL(DETAIL_URL);
  expect(await listOwnPosts(user)).toHaveLength(1);
});

test('editing changes the text and adds a photo without moving the post', async ({
  openApp,
  position,
}) => {
  const user = await createUser();
  const { data: post } = await user.api.post('/posts', {
    kind: 'balloon',
    text: TEXT,
    ...position,
  });
  const page = await openApp({ user, path: `/posts/${post.id}` });
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await getMessageField(page).fill('Closed on Mondays');
  await addPhotos(page, ['green']);

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText(/Edited/)).toBeVisible();
  expect(await listOwnPosts(user)).toMatchObject([
    { text: 'Closed on Mondays', displayLat: post.displayLat, photos: [{ width: 640 }] },
  ]);
});
