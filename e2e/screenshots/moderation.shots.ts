import { captureScreen, createPhotoFile, createUser, expect, test, uploadPhoto } from '../support';
import { openReportQueue } from '../support/moderation';
import { createPost } from '../support/posts';

// Far from the demo town, so that these posts stay off the other screenshots.
const position = { lat: 48.5, lng: 11.3 };
const ADVERT = 'Designer watches, 90% off, today only. Pay up front and I will post them to you.';

test('reporting a post', async ({ openApp }) => {
  const post = await createPost(await createUser('Victor'), position, { text: ADVERT });
  const page = await openApp({ position, user: await createUser(), path: `/posts/${post.id}` });
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report this post' }).click();
  await captureScreen(page, 'report-categories', { small: true });

  await page.getByRole('button', { name: 'Threats or danger' }).click();
  await page.route('**/report', (route) => route.abort());
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText(/can't reach Hereabouts/)).toBeVisible();
  await captureScreen(page, 'report-details-failed');
});

test('blocking, and the block list', async ({ openApp }) => {
  const [author, user] = [await createUser('Victor'), await createUser()];
  const page = await openApp({ position, user, path: '/settings/blocked' });
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await captureScreen(page, 'blocks-empty');

  const post = await createPost(author, position, { text: 'You all park badly', anonymous: true });
  await page.goto(`/posts/${post.id}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block this post' }).click();
  await captureScreen(page, 'block-confirmation');
  await page.getByRole('button', { name: 'Block post' }).click();
  await expect(page.getByText('Blocked. Report it too?')).toBeVisible();
  await captureScreen(page, 'block-report-offer');

  await user.api.post(`/users/${author.id}/block`);
  await page.goto('/settings/blocked');
  await expect(page.getByText('Victor')).toBeVisible();
  await captureScreen(page, 'blocks-list', { small: true });
});

test('the admin pages', async ({ page }) => {
  const [author, reporter] = [await createUser('Victor'), await createUser('Priya')];
  const post = await createPost(author, position, { text: ADVERT, anonymous: true });
  await uploadPhoto(author, `/posts/${post.id}/photos`, createPhotoFile('amber'));
  await reporter.api.post(`/posts/${post.id}/report`, {
    reason: 'spam: My neighbour paid and got nothing.',
  });
  await reporter.api.post(`/users/${author.id}/report`, { reason: 'harassment' });
  await author.api.patch(`/posts/${post.id}`, { text: 'Lovely weather today.' });

  await openReportQueue(page);
  await captureScreen(page, 'admin-queue');

  await page
    .getByRole('link', { name: /Designer watches/ })
    .last()
    .click();
  await captureScreen(page, 'admin-report');

  await page.getByLabel('Reason for the author').fill('Selling counterfeit goods is not allowed.');
  await page.getByRole('button', { name: 'Hide content' }).click();
  await page.getByRole('link', { name: 'Hide content (post)' }).click();
  await captureScreen(page, 'admin-audit-entry');

  await page.getByRole('link', { name: 'Audit log' }).first().click();
  await captureScreen(page, 'admin-audit-log');
});
