import type { ApiSchemas } from '@/services/types';

import {
  captureScreen,
  createUser,
  expect,
  goOffline,
  goOnline,
  signInTestLogin,
  test,
} from '../support';
import { openMessageMenu, sendMessages, sendRequest, typeAndSend } from '../support/chat';
import { createPost } from '../support/posts';

// Posts that these scenarios publish stay out of the demo town's other screenshots.
const OUTSKIRTS = { lat: 48.7, lng: 11.3 };
const QUESTION = 'Anyone know a good bike repair nearby?';
const LONG_NAME = 'Maximiliane von Hohenberg-Schwarzenfeld';
const MISSING_THREAD_PATH = '/threads/00000000-0000-4000-8000-000000000000';

test('a conversation in the sample town', async ({ openApp }) => {
  const { data } = await (await signInTestLogin('Lena')).api.get('/me/posts');
  const alert = data.results.find((post: ApiSchemas['Post']) => post.alertType === 'lost_pet');
  const page = await openApp({
    user: await signInTestLogin('Maya'),
    path: `/threads/${alert.threadId}`,
  });
  await expect(page.getByText(/watching the swans/)).toBeVisible();
  await captureScreen(page, 'town-conversation');
});

test('long names and text', async ({ page, openApp }) => {
  const [author, neighbour] = [await createUser(LONG_NAME), await createUser()];
  const text =
    'The residents meeting moved to https://example.com/residents/2027/extraordinary-general-meeting';
  const { threadId } = await createPost(author, OUTSKIRTS, { text });
  await sendMessages(page, neighbour, threadId, ['Thanks!']);
  await sendMessages(page, author, threadId, [text]);
  const requestId = await sendRequest(page, author, neighbour, text);
  await openApp({ user: neighbour, path: `/threads/${threadId}` });
  await expect(page.getByText('Thanks!')).toBeVisible();
  await captureScreen(page, 'chat-long-text', { small: true });

  await page.goto(`/threads/${requestId}`);
  await expect(page.getByText('wants to message you')).toBeVisible();
  await captureScreen(page, 'chat-request-long-text', { small: true });

  await page.goto('/messages');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'messages-offline', { small: true });

  await goOnline(page);
  await page.goto('/inbox');
  await expect(page.getByText(`${LONG_NAME} replied`)).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'inbox-offline', { small: true });
});

test('a closed conversation', async ({ page, openApp }) => {
  const [lena, jonas] = [await createUser('Lena'), await createUser('Jonas')];
  const threadId = await sendRequest(page, lena, jonas, 'Is the cot still available?');
  await sendMessages(page, jonas, threadId, ['Sorry, it went this morning.']);
  await jonas.api.post(`/users/${lena.id}/block`);
  await openApp({ user: lena, path: `/threads/${threadId}` });
  await expect(page.getByText(/can't send messages/)).toBeVisible();
  await captureScreen(page, 'chat-closed');
});

test('conversation', async ({ page, openApp }) => {
  const author = await createUser('Lena');
  const [jonas, maya] = [await createUser('Jonas'), await createUser('Maya')];
  const { threadId } = await createPost(author, OUTSKIRTS, { text: QUESTION, anonymous: true });
  await sendMessages(page, jonas, threadId, [
    "Tom's Cycle Works, behind the station.",
    'He fixed my gears while I waited ☕',
  ]);
  await sendMessages(page, author, threadId, ['Thank you! Is he open on Saturdays?']);
  await openApp({ user: maya, path: `/threads/${threadId}` });
  await typeAndSend(page, 'Until two. Go early, there is usually a queue by eleven.');
  await expect(page.getByText(/^Sent/)).toBeVisible();
  await captureScreen(page, 'chat-conversation', { small: true });

  await openMessageMenu(page, 'behind the station');
  await captureScreen(page, 'chat-message-menu');
});

test('queued and failed', async ({ page, openApp }) => {
  const [lena, jonas] = [await createUser('Lena'), await createUser('Jonas')];
  const { threadId } = await createPost(lena, OUTSKIRTS, { text: QUESTION, anonymous: true });
  await sendMessages(page, jonas, threadId, ["Tom's Cycle Works, behind the station."]);
  await page.clock.install();
  await openApp({ user: lena, path: `/threads/${threadId}` });
  await expect(page.getByText('behind the station')).toBeVisible();

  await goOffline(page);
  await typeAndSend(page, 'Thank you! Is he open on Saturdays?');
  await page.clock.fastForward('05:01');
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await typeAndSend(page, 'And does he take cards?');
  await captureScreen(page, 'chat-offline', { small: true });
});

test('long thread', async ({ page, openApp }) => {
  const [lena, jonas] = [await createUser('Lena'), await createUser('Jonas')];
  const { threadId } = await createPost(lena, OUTSKIRTS, {
    text: 'Street party: who brings what?',
  });
  const offers = Array.from({ length: 36 }, (_, index) => `House ${index + 1} brings a salad`);
  await sendMessages(page, jonas, threadId, offers);
  await openApp({ path: `/threads/${threadId}` });
  await page.getByText('House 20 ').scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await sendMessages(page, lena, threadId, ['That is a lot of salad.']);
  await expect(page.getByRole('button', { name: 'Jump to latest, 1 new' })).toBeVisible();
  await captureScreen(page, 'chat-guest-scrolled');
});

test('empty and unavailable', async ({ openApp }) => {
  const lena = await createUser('Lena');
  const { threadId } = await createPost(lena, OUTSKIRTS, { text: QUESTION });
  const page = await openApp({ user: lena, path: `/threads/${threadId}` });
  await page.getByRole('textbox').fill('A very long reply. '.repeat(54));
  await expect(page.getByText('No replies yet')).toBeVisible();
  await captureScreen(page, 'chat-empty-too-long');

  await page.goto(MISSING_THREAD_PATH);
  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'chat-unavailable');
});

test('loading, failed and reconnecting', async ({ page, openApp }) => {
  const lena = await createUser('Lena');
  const { threadId } = await createPost(lena, OUTSKIRTS, { text: QUESTION });
  // The history never answers, so its request times out.
  await page.route('**/messages', () => undefined);
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await openApp({ user: lena, path: `/threads/${threadId}` });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen(page, 'chat-failed');
});

test('messages tab', async ({ page, openApp }) => {
  const [maya, priya] = [await createUser('Maya'), await createUser('Priya')];
  const tom = await createUser('Tom');
  const sentRequestId = await sendRequest(page, maya, tom, 'Do you have inner tubes in stock?');
  const threadId = await sendRequest(page, maya, priya, 'Is the cot still available?');
  await sendMessages(page, priya, threadId, ['It is!', 'Could you pick it up tomorrow at six?']);
  const omar = await createUser('Omar');
  const requestId = await sendRequest(page, omar, maya, 'Hi Maya, I think I found your keys.');
  await openApp({ user: maya, path: '/messages' });
  await expect(page.getByText('found your keys')).toBeVisible();
  await captureScreen(page, 'messages-list', { small: true });

  await page.getByRole('button', { name: /^Priya/ }).click();
  await expect(page.getByText('Is the cot still available?')).toBeVisible();
  await captureScreen(page, 'chat-direct');

  await page.goto(`/threads/${requestId}`);
  await expect(page.getByText('wants to message you')).toBeVisible();
  await captureScreen(page, 'chat-request');

  await page.goto(`/threads/${sentRequestId}`);
  await expect(page.getByText('Request sent.')).toBeVisible();
  await captureScreen(page, 'chat-request-sent');
});

test('messages tab, empty', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/messages' });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'messages-empty');
});

test('messages tab, guest', async ({ openApp }) => {
  const page = await openApp({ path: '/messages' });
  await expect(page.getByText('Talk to your neighbours')).toBeVisible();
  await captureScreen(page, 'messages-guest');
});
