import { captureScreen, createUser, expect, test } from '../support';
import { sendMessages, sendRequest } from '../support/chat';
import { buildEventDetails, createPost } from '../support/posts';

// Posts that these scenarios publish stay out of the demo town's other screenshots.
const OUTSKIRTS = { lat: 48.7, lng: 11.3 };

test('inbox', async ({ page, openApp }) => {
  const [lena, jonas] = [await createUser('Lena'), await createUser('Jonas')];
  const event = await createPost(jonas, OUTSKIRTS, { kind: 'event', event: buildEventDetails() });
  await lena.api.post(`/posts/${event.id}/rsvp`, { state: 'going' });
  await jonas.api.delete(`/posts/${event.id}`);
  await sendRequest(page, jonas, lena, 'I can help you look this evening.');
  const { data: earlierPage } = await lena.api.get('/me/notifications');
  await lena.api.post('/me/notifications/read', { until: earlierPage.results[0].createdAt });
  const alert = await createPost(lena, OUTSKIRTS, {
    kind: 'alert',
    alertType: 'lost_pet',
    text: 'Beagle with a red collar, answers to Toby',
  });
  await jonas.api.post(`/posts/${alert.id}/vote`, { vote: 'seen', ...OUTSKIRTS });
  await sendMessages(page, jonas, alert.threadId, ['Just saw him near the fountain!']);

  await openApp({ user: lena, path: '/inbox' });
  await expect(page.getByRole('heading', { name: 'New' })).toBeVisible();
  await captureScreen(page, 'inbox', { small: true });
});

test('inbox, empty, and settings without push', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/inbox', hasPush: false });
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: /Circle posts/ }).click();
  await captureScreen(page, 'notification-settings', { small: true });
});

test('inbox, guest', async ({ openApp }) => {
  const page = await openApp({ path: '/inbox' });
  await expect(page.getByText('Never miss a reply')).toBeVisible();
  await captureScreen(page, 'inbox-guest');
});
