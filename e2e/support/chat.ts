import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { SERVER_URL, type TestUser } from './users';

const LONG_PRESS_TIMEOUT_MS = 6_000;

/** Sends messages as `sender` over a socket of its own, opened in `page`, which may be blank. */
export async function sendMessages(
  page: Page,
  sender: TestUser,
  threadId: string,
  texts: string[],
) {
  const frames = texts.map((text) => ({
    type: 'message:send',
    threadId,
    clientMessageId: randomUUID(),
    text,
  }));
  await page.evaluate(
    ({ url, accessToken, pendingFrames }) =>
      new Promise<void>((resolve, reject) => {
        const socket = new WebSocket(url, ['bearer', accessToken]);
        const sendNextFrame = () => {
          if (pendingFrames.length > 0) return socket.send(JSON.stringify(pendingFrames.shift()));
          socket.close();
          resolve();
        };
        socket.onopen = sendNextFrame;
        socket.onerror = () => reject(new Error(`Could not connect to ${url}`));
        socket.onmessage = ({ data }) => {
          const frame = JSON.parse(data);
          if (frame.type === 'error') reject(new Error(data));
          if (frame.message?.isOwn) sendNextFrame();
        };
      }),
    {
      url: `${SERVER_URL.replace('http', 'ws')}/ws`,
      accessToken: sender.credentials.accessToken,
      pendingFrames: frames,
    },
  );
}

/** Returns the id of the direct thread. */
export async function sendRequest(page: Page, sender: TestUser, recipient: TestUser, text: string) {
  const { data: thread } = await sender.api.post('/threads', { userId: recipient.id });
  await sendMessages(page, sender, thread.id, [text]);
  return thread.id as string;
}

export async function typeAndSend(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Write a / }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

const getBubbles = (page: Page) =>
  page.getByTestId('message-list').getByRole('button', { name: /: / });

export async function openMessageMenu(page: Page, text: string) {
  const copyButton = page.getByRole('button', { name: 'Copy text' });
  // A scroll or a layout change cancels a long press, so the press is repeated.
  await expect(async () => {
    if (await copyButton.isVisible()) return;
    await getBubbles(page).filter({ hasText: text }).hover({ timeout: LONG_PRESS_TIMEOUT_MS });
    await page.mouse.down();
    await copyButton.waitFor({ timeout: LONG_PRESS_TIMEOUT_MS }).finally(() => page.mouse.up());
  }).toPass({ timeout: 10 * LONG_PRESS_TIMEOUT_MS });
}

/** `texts` run from the oldest message to the newest, and none may still be sending. */
export async function expectMessages(page: Page, texts: string[]) {
  // The list is inverted, so the document holds the newest message first.
  await expect(getBubbles(page)).toHaveText([...texts].reverse());
  await expect(page.getByText('Sending…')).toHaveCount(0);
}
