import { randomUUID } from 'node:crypto';

import { createUser, expect, test } from './support';
import { openReportQueue } from './support/moderation';
import { createPost } from './support/posts';

test('a reported post is hidden by a moderator, and its author is told why', async ({
  openApp,
  openSecondApp,
  context,
  position,
}) => {
  const author = await createUser('Victor');
  const post = await createPost(author, position, { text: `Cheap watches ${randomUUID()}` });
  const page = await openApp({ user: await createUser(), path: `/posts/${post.id}` });

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report this post' }).click();
  await page.getByRole('button', { name: 'Spam or a scam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();

  const adminPage = await context.newPage();
  await openReportQueue(adminPage);
  await adminPage.getByRole('link', { name: post.text }).click();
  await adminPage.getByLabel('Reason for the author').fill('Counterfeit goods are not allowed.');
  await adminPage.getByRole('button', { name: 'Hide content' }).click();
  await expect(adminPage.getByText('Done: Hide content.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: /no longer/i })).toBeVisible();
  const authorPage = await openSecondApp({ user: author, path: '/inbox' });
  await expect(authorPage.getByText(/Counterfeit goods are not allowed/)).toBeVisible();
});

test('an anonymous post is blocked, reported and unblocked', async ({ openApp, position }) => {
  const author = await createUser('Victor');
  await createPost(author, position, { text: 'You all park badly', anonymous: true });
  await createPost(author, position, { text: 'Free sofa' });
  const page = await openApp({ user: await createUser(), path: '/nearby' });
  const anonymousCard = page.getByRole('button', { name: /You all park badly/ });

  await anonymousCard.click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block this post' }).click();
  await page.getByRole('button', { name: 'Block post' }).click();
  await page.getByRole('button', { name: 'Harassment or hate' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await expect(page.getByRole('button', { name: /Free sofa/ })).toBeVisible();
  await expect(anonymousCard).toHaveCount(0);

  await page.getByRole('button', { name: 'Account and settings' }).click();
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await page.getByRole('button', { name: 'Unblock Anonymous post' }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.goto('/nearby');
  await expect(anonymousCard).toBeVisible();
});
