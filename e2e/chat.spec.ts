import type { Page } from '@playwright/test';

import { createUser, expect, goOffline, goOnline, test } from './support';
import { expectMessages, openMessageMenu, sendMessages, typeAndSend } from './support/chat';
import { createPost } from './support/posts';

/** Closes the socket at its first message, before the server gets it or in place of its echo. */
async function cutConnectionOnce(page: Page, moment: 'before storing' | 'after storing') {
  const cut = { hasHappened: false };
  await page.routeWebSocket(/\/ws$/, (client) => {
    const server = client.connectToServer();
    const [source, destination, frameType] =
      moment === 'before storing'
        ? [client, server, 'message:send']
        : [server, client, 'message:new'];
    source.onMessage((data) => {
      if (cut.hasHappened || JSON.parse(String(data)).type !== frameType) {
        destination.send(data);
        return;
      }
      cut.hasHappened = true;
      void Promise.all([client.close(), server.close()]);
    });
  });
  return cut;
}

test('two members exchange messages', async ({ openApp, openSecondApp, position }) => {
  const [mara, ben] = [await createUser('Mara'), await createUser('Ben')];
  const path = `/threads/${(await createPost(mara, position)).threadId}`;
  const maraPage = await openApp({ user: mara, path });
  const benPage = await openSecondApp({ user: ben, path });

  await typeAndSend(benPage, 'Is it still there?');
  await expectMessages(maraPage, ['Is it still there?']);
  await typeAndSend(maraPage, 'Yes, come by');

  await expectMessages(benPage, ['Is it still there?', 'Yes, come by']);
  await expectMessages(maraPage, ['Is it still there?', 'Yes, come by']);
});

test('a new balloon appears on an open map without a reload', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const frameTypes: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frameTypes.push(JSON.parse(String(payload)).type)),
  );
  await openApp({ user: await createUser('Mara') });
  await expect(page.getByTestId('map-surface')).toBeVisible();
  const benPage = await openSecondApp({ user: await createUser('Ben'), path: '/compose' });

  await benPage.getByRole('textbox').first().fill('Free tomato plants');
  await benPage.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('button', { name: /Free tomato plants/ })).toBeVisible();
  expect(frameTypes).toContain('area:changed');
});

for (const moment of ['before storing', 'after storing'] as const) {
  test(`a connection cut ${moment} leaves each message once and in order`, async ({
    page,
    openApp,
    openSecondApp,
    position,
  }) => {
    const [mara, ben] = [await createUser('Mara'), await createUser('Ben')];
    const path = `/threads/${(await createPost(ben, position)).threadId}`;
    const cut = await cutConnectionOnce(page, moment);
    await openApp({ user: mara, path });
    const benPage = await openSecondApp({ user: ben, path });

    for (const text of ['One', 'Two', 'Three']) await typeAndSend(page, text);

    await expectMessages(page, ['One', 'Two', 'Three']);
    await expectMessages(benPage, ['One', 'Two', 'Three']);
    expect(cut.hasHappened).toBe(true);
  });
}

test('reconnecting sends the queue and fetches what was missed', async ({
  openApp,
  openSecondApp,
  position,
}) => {
  const [mara, ben] = [await createUser('Mara'), await createUser('Ben')];
  const path = `/threads/${(await createPost(ben, position)).threadId}`;
  const maraPage = await openApp({ user: mara, path });
  const benPage = await openSecondApp({ user: ben, path });
  await expect(maraPage.getByText('No replies yet')).toBeVisible();

  await goOffline(maraPage);
  await typeAndSend(maraPage, 'Queued');
  await typeAndSend(benPage, 'Missed');
  await expectMessages(benPage, ['Missed']);
  await goOnline(maraPage);

  await expectMessages(maraPage, ['Missed', 'Queued']);
  await expectMessages(benPage, ['Missed', 'Queued']);
});

test('a direct thread starts as a request and opens once accepted', async ({
  page,
  openApp,
  openSecondApp,
  position,
}) => {
  const [mara, ben] = [await createUser('Mara'), await createUser('Ben')];
  const post = await createPost(ben, position);
  await sendMessages(page, ben, post.threadId, ['Anyone?']);
  await openApp({ user: mara, path: `/threads/${post.threadId}` });
  const benPage = await openSecondApp({ user: ben, path: '/messages' });

  await openMessageMenu(page, 'Anyone?');
  await page.getByRole('button', { name: 'Message Ben' }).click();
  await expect(page.getByText('Say hello to Ben')).toBeVisible();
  await typeAndSend(page, 'Hi Ben');
  await expect(page.getByText('Request sent.')).toBeVisible();
  await benPage.getByRole('button', { name: 'Accept request from Mara' }).click();

  await typeAndSend(page, 'Thanks');
  await expect(benPage.getByRole('button', { name: /^Mara, 2 unread, Thanks/ })).toBeVisible();
});

test('the Messages tab is absent when the flag is off', async ({ page, openApp }) => {
  await page.route('**/api/v1/config', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), directMessagesEnabled: false };
    await route.fulfill({ response, json });
  });

  await openApp({ user: await createUser(), path: '/nearby' });

  await expect(page.getByRole('tab')).toHaveText(['Map', 'Near you', 'Circles']);
});
