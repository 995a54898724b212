import { createUser, expect, goOffline, panMapEast, selectRadius, test } from './support';

async function publishBalloons(point, texts: string[]) {
  const author = await createUser();
  for (const text of texts) {
    await author.api.post('/posts', { ...point, kind: 'balloon', locMode: 'exact', text });
  }
}

const moveNorth = ({ lat, lng }, meters: number) => ({ lat: lat + meters / 111_195, lng });

test('a guest opens a balloon from its marker', async ({ openApp, position }) => {
  await publishBalloons(moveNorth(position, 300), ['Free plums']);
  const page = await openApp();

  await page.getByRole('button', { name: 'Notice: Free plums' }).click();

  await expect(page).toHaveURL(/\/posts\//);
});

test('a tap on three posts at one point lists them all', async ({ openApp, position }) => {
  await publishBalloons(moveNorth(position, 300), ['Plums', 'Pears', 'Peaches']);
  const page = await openApp();

  await page.getByRole('button', { name: '3 posts here' }).click();

  await expect(page.getByRole('button', { name: /Plums|Pears|Peaches/ })).toHaveCount(3);
});

test('a heat spot opens into its posts at street zoom', async ({ openApp, position }) => {
  await publishBalloons(moveNorth(position, 300), ['A', 'B', 'C', 'D', 'E']);
  const page = await openApp();

  await page.getByRole('button', { name: '5 balloons here' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect(page.getByRole('button', { name: '5 posts here' })).toBeVisible();
});

test('a wider radius brings in a distant post', async ({ openApp, position }) => {
  await publishBalloons(moveNorth(position, 3000), ['Far away']);
  const page = await openApp();
  await expect(page.getByText('Nothing within 2 km yet')).toBeVisible();

  await selectRadius(page, 5);

  await expect(page.getByRole('button', { name: 'Notice: Far away' })).toBeInViewport();
});

test('acceptance 9: panning 15 km away with a 2 km radius shows the Explore banner', async ({
  openApp,
}) => {
  const page = await openApp();

  await panMapEast(page, 15);

  await expect(page.getByText("You're looking beyond your 2 km radius.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Explore', exact: true })).toBeVisible();
});

test('the map keeps its markers offline', async ({ openApp, position }) => {
  await publishBalloons(moveNorth(position, 300), ['Free plums']);
  const page = await openApp();
  const marker = page.getByRole('button', { name: 'Notice: Free plums' });
  await marker.waitFor();

  await goOffline(page);

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(marker).toBeVisible();
});

test('Near you lists posts by distance, then recency', async ({ openApp, position }) => {
  await publishBalloons(moveNorth(position, 400), ['Sample older', 'Sample newer']);
  await publishBalloons(moveNorth(position, 900), ['Sample farther']);
  const page = await openApp();

  await page.getByRole('tab', { name: 'Near you' }).click();

  await expect(page.getByTestId('post-list').getByText(/^(Sample|Within)/)).toHaveText([
    'Within 500 m',
    'Sample newer',
    'Sample older',
    'Within 1 km',
    'Sample farther',
  ]);
});

test('the map shows cached markers after a restart without a server', async ({
  openApp,
  position,
}) => {
  await publishBalloons(moveNorth(position, 300), ['Free plums']);
  const page = await openApp();
  await page.waitForFunction(() =>
    localStorage.getItem('hereabouts.queryCache')?.includes('Free plums'),
  );
  await page.route('**/api/v1/**', (route) => route.abort());

  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notice: Free plums' })).toBeVisible();
});

test('a new balloon appears on an open map', async ({ openApp, position }) => {
  const page = await openApp();
  await page.getByText('Nothing within 2 km yet').waitFor();

  await publishBalloons(moveNorth(position, 300), ['Free plums']);

  await expect(page.getByRole('button', { name: 'Notice: Free plums' })).toBeVisible();
});

test('dragging the slider to its end sets a 10 km radius', async ({ openApp }) => {
  const page = await openApp();
  const slider = page.getByRole('slider', { name: 'Radius' });
  await slider.hover();

  await page.mouse.down();
  await page.mouse.move(385, 720, { steps: 4 });
  await page.mouse.up();

  await expect(page.getByText('Nothing within 10 km yet')).toBeVisible();
});
