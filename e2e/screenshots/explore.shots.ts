import { captureScreen, expect, goOffline, test } from '../support';
import { searchForPlace } from '../support/places';

test('explore search', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Explore another area' }).click();
  await captureScreen(page, 'explore-search-first-use');

  await page.getByRole('searchbox').fill('m');
  await expect(page.getByRole('button', { name: /^Market Street/ })).toBeVisible();
  await captureScreen(page, 'explore-search-results', { small: true });

  await page.getByRole('searchbox').fill('xyzzy');
  await expect(page.getByText('No match for')).toBeVisible();
  await captureScreen(page, 'explore-search-empty');

  await page.route('**/geocode?*', (route) => route.abort());
  await page.getByRole('searchbox').fill('station');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'explore-search-error');

  await goOffline(page);
  await page.getByRole('searchbox').fill('castle');
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'explore-search-offline');
});

test('explore area', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Explore another area' }).click();
  await searchForPlace(page, 'wend park', /^Wend Park/);
  await expect(page.getByRole('button', { name: /Beagle/ })).toBeVisible();
  await captureScreen(page, 'explore-map', { small: true });

  await page.getByRole('button', { name: 'Show list' }).click();
  await expect(page.getByRole('heading', { name: /^Within/ }).first()).toBeVisible();
  await captureScreen(page, 'explore-list');

  await page.getByRole('button', { name: /Search for another place/ }).click();
  await captureScreen(page, 'explore-search-recent');

  await searchForPlace(page, 'reykjavik', /^Reykjavík/);
  await expect(page.getByRole('heading', { name: /^Within/ })).toHaveCount(0);
  await captureScreen(page, 'explore-list-empty');
});

test('explore heat spot', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: /^2\d balloons here/ }).click();
  await page.getByRole('button', { name: 'Explore', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Show list' })).toBeVisible();
  await captureScreen(page, 'explore-heat-spot');
});
