import { PREVIEW_STORAGE_KEYS } from '../dev/browser/previewDevice';
import { createUser, expect, test } from './support';
import { searchForPlace } from './support/places';

test('shows nearby posts once a first-time user allows location', async ({ openApp, position }) => {
  const author = await createUser();
  await author.api.post('/posts', { kind: 'balloon', text: 'Free boxes', ...position });
  const page = await openApp({ locationPermission: 'undetermined' });

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByRole('button', { name: /Free boxes/ })).toBeVisible();
});

test('centres on the last searched place after a restart with location denied', async ({
  openApp,
}) => {
  const page = await openApp({ locationPermission: 'denied' });
  await searchForPlace(page, 'old town', /^Old Town/);
  await expect(page.getByText('Location is off · showing Old Town')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Location is off · showing Old Town')).toBeVisible();
  await expect(page.getByRole('button', { name: /Gas leak/ })).toBeVisible();
});

test('shows the cached posts of the last area after an offline start elsewhere', async ({
  openApp,
  position,
}) => {
  const author = await createUser();
  await author.api.post('/posts', { kind: 'balloon', text: 'Free boxes', ...position });
  const page = await openApp();
  await page.waitForFunction(() =>
    localStorage.getItem('hereabouts.queryCache')?.includes('Free boxes'),
  );
  // The page itself has to load, so only the API and the connection status go offline.
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.addInitScript(
    ([key, newPosition]) => {
      Object.defineProperty(navigator, 'onLine', { value: false });
      const device = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(key, JSON.stringify({ ...device, position: newPosition }));
    },
    [PREVIEW_STORAGE_KEYS.device, { ...position, lat: position.lat + 0.1 }] as const,
  );

  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Free boxes/ })).toBeVisible();
});
