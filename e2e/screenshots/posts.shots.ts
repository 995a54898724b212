import {
  captureScreen,
  createPhotoFile,
  createUser,
  expect,
  goOffline,
  test,
  uploadPhoto,
  type TestUser,
} from '../support';
import { createBusiness, grantPro } from '../support/businesses';
import { getMessageField } from '../support/compose';
import { openReportQueue } from '../support/moderation';
import { buildEventDetails, createPost } from '../support/posts';

// Outside the demo town's default radius, so that these posts stay off the map's screenshots.
const position = { lat: 48.225, lng: 11.27 };
const postPoint = { lat: 48.226, lng: 11.272 };

async function createPhotoPost(author: TestUser, values = {}) {
  const post = await createPost(author, postPoint, {
    balloonType: 'recommendation',
    text: 'Best pastries in town. Go before nine and ask for the cardamom bun.',
    ...values,
  });
  await uploadPhoto(author, `/posts/${post.id}/photos`, createPhotoFile('brown'));
  await uploadPhoto(author, `/posts/${post.id}/photos`, createPhotoFile('green', 480, 640));
  return post;
}

test('balloon, its photo card and its menu', async ({ openApp }) => {
  const post = await createPhotoPost(await createUser('Lena'));
  const page = await openApp({ position, user: await createUser(), path: `/posts/${post.id}` });
  await page.getByRole('checkbox', { name: /^Heart/ }).click();
  await captureScreen(page, 'detail-balloon', { small: true });

  await page.getByRole('button', { name: /^Open photo 2 of 2/ }).click();
  await captureScreen(page, 'detail-photo-card');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'detail-menu');
});

test('anonymous balloon with long text, offline', async ({ openApp }) => {
  const post = await createPost(await createUser(), postPoint, {
    anonymous: true,
    balloonType: 'question',
    text: 'Does anyone know what is being built behind the old tram depot? '.repeat(5),
  });
  const page = await openApp({ position, path: `/posts/${post.id}` });
  await expect(page.getByText('Anonymous')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'detail-anonymous-offline', { small: true });
});

test('lost pet with sightings', async ({ openApp }) => {
  const post = await createPhotoPost(await createUser('Lena'), {
    kind: 'alert',
    balloonType: null,
    alertType: 'lost_pet',
    text: 'Beagle with a red collar, answers to Toby. Slipped out by the park gate.',
  });
  const voters = [await createUser(), await createUser(), await createUser()];
  for (const [index, voter] of voters.entries()) {
    const point = {
      lat: postPoint.lat + (index % 2 ? -0.001 : 0.002),
      lng: postPoint.lng + 0.006 * (index + 1),
    };
    await voter.api.post(`/posts/${post.id}/vote`, { vote: 'seen', ...point });
  }
  const page = await openApp({ position, user: voters[0], path: `/posts/${post.id}` });
  await expect(page.getByText('3 sightings')).toBeVisible();
  await captureScreen(page, 'detail-lost-pet', { small: true });
  await page
    .getByRole('heading', { name: 'Conversation' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'detail-lost-pet-trail');
  await page.getByText('3 sightings').click();
  await captureScreen(page, 'detail-sightings');
});

test('own urgent alert, then resolved', async ({ openApp }) => {
  const user = await createUser();
  const post = await createPost(user, postPoint, {
    kind: 'alert',
    alertType: 'danger',
    locMode: 'exact',
    text: 'Smell of gas outside the school. Keep clear of the corner.',
  });
  const page = await openApp({ position, user, path: `/posts/${post.id}` });
  await expect(page.getByText('Mark as resolved')).toBeVisible();
  await captureScreen(page, 'detail-alert-owner');
  await page.getByText('Mark as resolved').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as resolved' }).click();
  await expect(page.getByText(/This alert is resolved/)).toBeVisible();
  await captureScreen(page, 'detail-alert-resolved');
});

test('event, with calendar access denied', async ({ openApp }) => {
  const post = await createPost(await createUser('Jonas'), postPoint, {
    kind: 'event',
    locMode: 'exact',
    text: 'A local quartet plays standards by the pond. Bring a blanket.',
    event: buildEventDetails({ cost: '€5' }),
  });
  const page = await openApp({
    position,
    user: await createUser(),
    path: `/posts/${post.id}`,
    isCalendarDenied: true,
  });
  await page.getByRole('checkbox', { name: /^Going/ }).click();
  await captureScreen(page, 'detail-event', { small: true });
  await page.getByText('Add to calendar').click();
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-calendar-denied');
});

test('duplicated business balloon', async ({ openApp }) => {
  const user = await createUser();
  const business = await createBusiness(user, postPoint);
  await grantPro(user);
  const post = await createPost(user, postPoint, {
    businessId: business.id,
    text: '2 for 1 on sourdough until 6 pm',
  });
  const page = await openApp({ position, user, path: `/posts/${post.id}` });
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'detail-owner-menu');
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'detail-business-duplicated');
});

test('unavailable post', async ({ openApp }) => {
  const page = await openApp({ path: `/posts/${crypto.randomUUID()}` });
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'detail-unavailable');
});

test('loading post', async ({ openApp, page }) => {
  await page.route('**/api/v1/posts/*', () => {});
  await openApp({ path: `/posts/${crypto.randomUUID()}` });
  await expect(page.getByRole('heading', { name: 'Post' })).toBeVisible();
  await captureScreen(page, 'detail-loading');
});

test('post that fails to load', async ({ openApp, page }) => {
  await page.route('**/api/v1/posts/*', (route) => route.abort());
  await openApp({ path: `/posts/${crypto.randomUUID()}` });
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(page, 'detail-error');
});

test('my posts, empty', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/posts' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'my-posts-empty');
});

test('my posts', async ({ openApp }) => {
  const user = await createUser();
  const business = await createBusiness(user, postPoint);
  await grantPro(user);
  const publishAt = new Date(Date.now() + 20 * 3_600_000).toISOString();
  await createPost(user, postPoint, {
    businessId: business.id,
    publishAt,
    text: 'Warm rolls from 7 am',
  });
  await createPhotoPost(user);
  await createPost(user, postPoint, {
    kind: 'event',
    text: 'Bring a blanket.',
    event: buildEventDetails(),
  });
  const page = await openApp({ position, user, path: '/settings/posts' });
  await expect(page.getByText('On the map')).toBeVisible();
  await captureScreen(page, 'my-posts', { small: true });
});

test('my posts with a draft and a hidden post', async ({ openApp, context }) => {
  const [user, reporter] = [await createUser(), await createUser()];
  const post = await createPost(user, postPoint, { text: 'Designer watches, half price' });
  await reporter.api.post(`/posts/${post.id}/report`, { reason: 'spam' });
  const adminPage = await context.newPage();
  await openReportQueue(adminPage);
  await adminPage.getByRole('link', { name: post.text }).click();
  await adminPage.getByLabel('Reason for the author').fill('Counterfeit goods are not allowed.');
  await adminPage.getByRole('button', { name: 'Hide content' }).click();
  await expect(adminPage.getByText('Done: Hide content.')).toBeVisible();
  await adminPage.close();

  const page = await openApp({ position, user, path: '/compose' });
  await getMessageField(page).fill('Has anyone got a ladder that I could borrow on Saturday?');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto('/settings/posts');
  await expect(page.getByText('Expired or hidden')).toBeVisible();
  await captureScreen(page, 'my-posts-draft-and-hidden', { small: true });

  await page.getByRole('button', { name: /Designer watches/ }).click();
  await expect(page.getByText(/^A moderator hid this post/)).toBeVisible();
  await captureScreen(page, 'detail-hidden');
});
