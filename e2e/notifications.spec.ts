import { createUser, expect, test } from './support';
import { expectMessages, sendMessages } from './support/chat';
import { createPost } from './support/posts';

test('a reply raises the badge, and its entry opens the thread', async ({ openApp, position }) => {
  const [mara, ben] = [await createUser('Mara'), await createUser('Ben')];
  const post = await createPost(mara, position);
  const page = await openApp({ user: mara, path: '/nearby' });
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();

  await sendMessages(page, ben, post.threadId, ['Welcome!']);
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await page.getByRole('button', { name: /Ben replied/ }).click();

  await expectMessages(page, ['Welcome!']);
});

test('a switch is stored on the server', async ({ openApp }) => {
  const mara = await createUser('Mara');
  const page = await openApp({ user: mara, path: '/settings/notifications' });

  await page.getByRole('switch', { name: /Replies/ }).click();

  await expect
    .poll(async () => (await mara.api.get('/me/notification-preferences')).data.reply)
    .toBe(false);
});

test('a push message opens its target', async ({ openApp, position }) => {
  const mara = await createUser('Mara');
  const post = await createPost(mara, position, { text: 'Spare ladder' });
  const page = await openApp({ user: mara, path: '/settings/notifications' });
  await expect(page.getByText('Push notifications are on')).toBeVisible();

  await page.evaluate(
    (postId) =>
      Reflect.get(globalThis, 'emitPushMessage')({ title: '', body: '', data: { postId } }),
    post.id,
  );

  await expect(page.getByText('Spare ladder')).toBeVisible();
});
