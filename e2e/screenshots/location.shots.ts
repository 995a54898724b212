import { captureScreen, expect, test } from '../support';
import { searchForPlace } from '../support/places';

test('location introduction', async ({ openApp }) => {
  const page = await openApp({ locationPermission: 'undetermined' });
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
  await captureScreen(page, 'location-introduction', { small: true });
});

test('location denied', async ({ openApp }) => {
  const page = await openApp({ locationPermission: 'denied' });
  await expect(page.getByRole('button', { name: /Open Settings/ })).toBeVisible();
  await captureScreen(page, 'location-denied', { small: true });

  await searchForPlace(page, 'old town', /^Old Town/);
  await expect(page.getByRole('button', { name: /Gas leak/ })).toBeVisible();
  await captureScreen(page, 'location-denied-map');

  await page.getByRole('button', { name: 'Change' }).click();
  await captureScreen(page, 'location-change-area');

  await page.getByRole('button', { name: 'Pick a point on the map' }).click();
  await captureScreen(page, 'location-point-picker', { small: true });
});

test('location coarse', async ({ openApp }) => {
  const page = await openApp({ isLocationCoarse: true });
  await expect(page.getByText('Using your approximate location')).toBeVisible();
  await expect(page.getByRole('button', { name: /Gas leak/ })).toBeVisible();
  await captureScreen(page, 'location-coarse');
});

test('location timeout', async ({ openApp }) => {
  const page = await openApp({ position: null });
  await expect(page.getByText(/We couldn't find you/)).toBeVisible();
  await captureScreen(page, 'location-timeout');
});

test('location pending', async ({ openApp }) => {
  const page = await openApp({ isLocationPending: true });
  await expect(page.getByRole('progressbar', { name: /^Finding/ })).toBeVisible();
  await captureScreen(page, 'location-locating');
});
