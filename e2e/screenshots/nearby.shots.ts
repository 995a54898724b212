import { captureScreen, goOffline, signInTestLogin, suspendRequests, test } from '../support';

const LIST_REQUEST = '**/api/v1/posts?*';
const EMPTY_VILLAGE = { lat: 48.29, lng: 11.43 };

test('nearby', async ({ openApp }) => {
  const page = await openApp({ user: await signInTestLogin('Maya'), path: '/nearby' });
  await page.getByTestId('post-list').waitFor();
  await captureScreen(page, 'nearby', { small: true });

  await page.getByRole('button', { name: '2 km', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Businesses' }).click();
  await captureScreen(page, 'nearby-filters', { small: true });

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await goOffline(page);
  await page.getByText(/^Offline/).waitFor();
  await captureScreen(page, 'nearby-offline');
});

test('nearby empty', async ({ openApp }) => {
  const page = await openApp({ position: EMPTY_VILLAGE, path: '/nearby' });
  await page.getByText('Nothing within 2 km yet').waitFor();
  await captureScreen(page, 'nearby-empty', { small: true });
});

test('nearby loading', async ({ openApp, page }) => {
  await suspendRequests(page, LIST_REQUEST);
  await openApp({ path: '/nearby' });
  await page.getByRole('progressbar', { name: 'Loading', exact: true }).waitFor();
  await captureScreen(page, 'nearby-loading');
});

test('nearby error', async ({ openApp, page }) => {
  await page.route(LIST_REQUEST, (route) => route.abort());
  await openApp({ path: '/nearby' });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'nearby-error');
});
