import {
  captureScreen,
  createUser,
  expect,
  goOffline,
  signInTestLogin,
  test,
  uploadPhoto,
  createPhotoFile,
} from '../support';
import { addPhotos, chooseCover, getMessageField, getPublishButton } from '../support/compose';

const TEXT = 'Best pastries in town. Go before nine and ask for the cardamom bun.';
// Posts that these scenarios publish stay out of the demo town's other screenshots.
const OUTSKIRTS = { lat: 48.6, lng: 11.3 };

test('balloon', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/compose' });
  await expect(page.getByText('Your location')).toBeVisible();
  await captureScreen(page, 'compose-empty');

  await page.getByRole('radio', { name: 'Recommendation' }).click();
  await getMessageField(page).fill(TEXT);
  await addPhotos(page, ['brown', 'amber']);
  await chooseCover(page, 2);
  await captureScreen(page, 'compose-balloon', { small: true });

  await page.getByRole('button', { name: 'Photo 1' }).click();
  await captureScreen(page, 'compose-photo-options');
});

test('anonymous with four photos, offline', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/compose' });
  await getMessageField(page).fill('Found a set of keys. Call 0151 2345 6789.');
  await addPhotos(page, ['brown', 'amber', 'green', 'violet']);
  await page.getByRole('switch', { name: 'Post anonymously' }).click();
  await goOffline(page);
  await expect(getPublishButton(page)).toBeDisabled();
  await captureScreen(page, 'compose-offline', { small: true });
});

test('alert', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/compose?kind=alert' });
  await page.getByRole('radio', { name: 'Lost pet' }).click();
  await captureScreen(page, 'compose-alert', { small: true });
});

test('event', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/compose?kind=event' });
  await getPublishButton(page).click();
  await expect(page.getByText('Give your event a title.')).toBeVisible();
  await captureScreen(page, 'compose-event-errors');

  await page.getByRole('textbox', { name: 'Title' }).fill('Jazz in the park');
  await page.getByRole('radio', { name: 'Live music' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Three bands. Bring a blanket.');
  await captureScreen(page, 'compose-event', { small: true });
});

test('location denied', async ({ openApp }) => {
  const page = await openApp({
    user: await createUser(),
    path: '/compose',
    locationPermission: 'denied',
  });
  await expect(page.getByText('No spot yet')).toBeVisible();
  await captureScreen(page, 'compose-location-denied');
});

test('guest', async ({ openApp }) => {
  const page = await openApp({ path: '/compose' });
  await expect(page.getByText('Sign in to post')).toBeVisible();
  await captureScreen(page, 'compose-guest');
});

test('business without Pro', async ({ openApp }) => {
  const page = await openApp({
    user: await signInTestLogin('Tom'),
    path: '/compose?asBusiness=true',
  });
  await page.getByText('Edit business details').scrollIntoViewIfNeeded();
  await captureScreen(page, 'compose-business-locked', { small: true });
});

test('business with Pro', async ({ openApp }) => {
  const page = await openApp({
    user: await signInTestLogin('Sofia'),
    path: '/compose?asBusiness=true',
  });
  await getMessageField(page).fill('2 for 1 on sourdough until 6 pm');
  await page.getByRole('switch', { name: 'Schedule for later' }).click();
  await page.getByText('What others will see').scrollIntoViewIfNeeded();
  await captureScreen(page, 'compose-business-pro');

  await page.getByRole('button', { name: 'Duplicate an earlier balloon' }).click();
  await expect(page.getByText('This replaces the text')).toBeVisible();
  await captureScreen(page, 'compose-earlier-balloons');
});

test('hourly limit', async ({ openApp }) => {
  const user = await createUser();
  for (let postCount = 0; postCount < 10; postCount++) {
    await user.api.post('/posts', { kind: 'balloon', text: TEXT, ...OUTSKIRTS });
  }
  const page = await openApp({ user, path: '/compose' });
  await getMessageField(page).fill(TEXT);
  await getPublishButton(page).click();
  await expect(page.getByText(/hourly limit/)).toBeVisible();
  await captureScreen(page, 'compose-hourly-limit');
});

test('interrupted publication', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/compose', position: OUTSKIRTS });
  await getMessageField(page).fill(TEXT);
  await addPhotos(page, ['brown', 'amber']);
  await page.route('**/api/v1/posts', (route) => route.abort(), { times: 1 });
  await page.route('**/api/v1/posts/*/photos', (route) => route.abort());

  await getPublishButton(page).click();
  await expect(page.getByText("We couldn't confirm your post")).toBeVisible();
  await captureScreen(page, 'compose-unconfirmed', { small: true });

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Posted, with 2 photos still to go')).toBeVisible();
  await captureScreen(page, 'compose-photos-pending');
});

test('edit', async ({ openApp }) => {
  const user = await createUser();
  const { data: post } = await user.api.post('/posts', {
    kind: 'balloon',
    text: TEXT,
    ...OUTSKIRTS,
  });
  await uploadPhoto(user, `/posts/${post.id}/photos`, createPhotoFile('brown'));
  const page = await openApp({ user, path: `/posts/${post.id}/edit` });
  await getMessageField(page).fill(`${TEXT} Closed on Mondays.`);
  await captureScreen(page, 'edit-post');

  await page.goto('/posts/00000000-0000-4000-8000-000000000000/edit');
  await expect(page.getByText("This post can't be edited")).toBeVisible();
  await captureScreen(page, 'edit-post-unavailable');
});
