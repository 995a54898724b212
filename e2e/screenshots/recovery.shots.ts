import { captureScreen, expect, test } from '../support';

test('render error', async ({ openApp, page, browserErrors }) => {
  await page.route('**/api/v1/posts/*', async (route) =>
    route.fulfill({ response: await route.fetch(), status: 200, json: { id: 'malformed' } }),
  );
  await openApp({ path: `/posts/${crypto.randomUUID()}` });

  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
  await captureScreen(page, 'recovery');
  // React logs the error that this scenario causes.
  browserErrors.length = 0;
});
