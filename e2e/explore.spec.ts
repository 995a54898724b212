import { createUser, expect, test } from './support';
import { searchForPlace } from './support/places';

test('finds a post in a city that was typed without accents', async ({ openApp }) => {
  const author = await createUser();
  const text = `Northern lights over the harbour ${author.id.slice(0, 8)}`;
  await author.api.post('/posts', { kind: 'balloon', text, lat: 69.651, lng: 18.96 });
  const page = await openApp();

  await page.getByRole('button', { name: 'Explore another area' }).click();
  await searchForPlace(page, 'tromso', /^Tromsø/);
  await page.getByRole('button', { name: 'Show list' }).click();

  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New post' })).toHaveCount(0);
});

test('remembers recent searches across a restart', async ({ openApp }) => {
  const page = await openApp({ path: '/explore' });
  await searchForPlace(page, '12 market street', /^12 Market Street/);
  await expect(page.getByRole('button', { name: 'Show list' })).toBeVisible();

  await page.goto('/explore');

  await expect(page.getByRole('heading', { name: 'Recent searches' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^12 Market Street/ })).toBeVisible();
});

test('opens a link to an area', async ({ openApp }) => {
  const page = await openApp({ path: '/explore?center=48.2,11.3&name=Wendmere' });

  await expect(page.getByRole('button', { name: /^Wendmere\. Search/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Gas leak/ })).toBeVisible();
});
