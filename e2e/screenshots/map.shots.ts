import {
  captureScreen,
  createUser,
  expect,
  goOffline,
  panMapEast,
  selectRadius,
  signInTestLogin,
  suspendRequests,
  test,
  waitForMap,
} from '../support';

const MAP_REQUEST = '**/api/v1/map?*';
const EMPTY_VILLAGE = { lat: 48.29, lng: 11.43 };
const STACK_POSITION = { lat: 48.11, lng: 11.18 };

async function openTownMap(openApp) {
  const page = await openApp({ user: await signInTestLogin('Maya') });
  await page.getByTestId('map-marker').first().waitFor();
  await waitForMap(page);
  return page;
}

test('map', async ({ openApp }) => {
  const page = await openTownMap(openApp);
  await captureScreen(page, 'map', { small: true });

  await goOffline(page);
  await page.getByText(/^Offline/).waitFor();
  await captureScreen(page, 'map-offline');
});

test('map heat spot and street zoom', async ({ openApp }) => {
  const page = await openTownMap(openApp);
  await page
    .getByRole('button', { name: /^2\d balloons here/ })
    .first()
    .dispatchEvent('click');
  await captureScreen(page, 'map-heat-spot');

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen(page, 'map-street-zoom');
});

test('map radius and filters', async ({ openApp }) => {
  // A guest, because a member's radius would persist into other screenshots.
  const page = await openApp();
  await selectRadius(page, 5);
  await page.getByRole('checkbox', { name: 'Posts' }).click();
  await waitForMap(page);
  await captureScreen(page, 'map-wide-radius');

  await page.getByRole('button', { name: 'Any time' }).click();
  await captureScreen(page, 'map-time-filter');
});

test('map beyond the radius', async ({ openApp }) => {
  const page = await openTownMap(openApp);
  await panMapEast(page, 2.5);
  await page.getByText(/beyond your/).waitFor();
  await captureScreen(page, 'map-explore-banner', { small: true });
});

test('map stack', async ({ openApp }) => {
  const author = await createUser();
  const point = { lat: STACK_POSITION.lat + 0.002, lng: STACK_POSITION.lng, locMode: 'exact' };
  await author.api.post('/posts', {
    ...point,
    kind: 'balloon',
    balloonType: 'question',
    text: 'Does the market still take cards?',
  });
  await author.api.post('/posts', {
    ...point,
    kind: 'balloon',
    balloonType: 'recommendation',
    text: 'The plum stall by the gate is the best one',
  });
  await author.api.post('/posts', {
    ...point,
    kind: 'alert',
    alertType: 'lost_item',
    text: 'Lost keys on a red ribbon',
  });
  const page = await openApp({ position: STACK_POSITION });
  await page.getByRole('button', { name: /posts here/ }).click();
  await captureScreen(page, 'map-stack', { small: true });
});

test('map empty', async ({ openApp }) => {
  const page = await openApp({ position: EMPTY_VILLAGE });
  await page.getByText('Nothing within 2 km yet').waitFor();
  await waitForMap(page);
  await captureScreen(page, 'map-empty', { small: true });
});

test('map loading', async ({ openApp, page }) => {
  await suspendRequests(page, MAP_REQUEST);
  await openApp();
  await expect(page.getByText('Looking for posts nearby')).toBeVisible();
  await captureScreen(page, 'map-loading');
});

test('map error', async ({ openApp, page }) => {
  await page.route(MAP_REQUEST, (route) => route.abort());
  await openApp();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await waitForMap(page);
  await captureScreen(page, 'map-error');
});
