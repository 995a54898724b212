import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildHeatSpot, buildMapContent, buildMarker } from '@test/builders/map';
import { buildPage } from '@test/builders/page';
import { buildPlace } from '@test/builders/place';
import { buildPost } from '@test/builders/post';
import { getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { searchForPlace } from '@test/searchForPlace';

import { ExploreScreen } from './ExploreScreen';

const CENTER = { lat: 48.3, lng: 11.4 };

function renderExplore(params, { isEmpty = false, heatSpots = [] } = {}) {
  const marker = buildMarker({ displayLat: CENTER.lat, displayLng: CENTER.lng });
  mockApi
    .onGet('/map')
    .reply(200, buildMapContent({ markers: isEmpty ? [] : [marker], heatSpots }));
  mockApi
    .onGet('/posts')
    .reply(200, buildPage(isEmpty ? [] : [buildPost({ text: 'Free boxes', distanceMeters: 40 })]));
  mockApi.onGet('/circles').reply(200, buildPage());
  return renderScreen(ExploreScreen, { params, viewer: buildMe({ radiusKm: 3 }) });
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const getCamera = () => screen.getByTestId('map-surface').props.camera;
const expectLatestRequest = (url, params) =>
  waitFor(() => expect(getRequests('get', url).at(-1)?.params).toMatchObject(params));

it("shows the map at the searched place, with the viewer's radius", async () => {
  await renderExplore();

  await searchForPlace(buildPlace(CENTER));

  await expectLatestRequest('/map', { ...CENTER, radiusKm: 3 });
  expect(await screen.findByRole('button', { name: /bike repair/ })).toBeOnTheScreen();
});

it('marks the searched place on the map', async () => {
  await renderExplore({ center: CENTER, name: 'Harwell' });

  expect(await screen.findByRole('img', { name: 'Harwell' })).toBeOnTheScreen();
});

it('lists the posts around the same centre', async () => {
  await renderExplore({ center: CENTER });

  await pressButton('Show list');

  await expectLatestRequest('/posts', { ...CENTER, radiusKm: 3 });
  expect(await screen.findByText('Free boxes')).toBeOnTheScreen();
});

it.each([false, true])('offers no posting on the map or the list (empty: %s)', async (isEmpty) => {
  const postingButton = { name: /New post|Post the first/ };
  await renderExplore({ center: CENTER }, { isEmpty });
  await screen.findByText(isEmpty ? /^Nothing within/ : '1 post');
  expect(screen.queryByRole('button', postingButton)).not.toBeOnTheScreen();

  await pressButton('Show list');

  await screen.findByText(isEmpty ? /^Nothing within/ : 'Free boxes');
  expect(screen.queryByRole('button', postingButton)).not.toBeOnTheScreen();
});

it('opens a heat spot at street level', async () => {
  await renderExplore({ center: CENTER, isHeatSpot: true }, { heatSpots: [buildHeatSpot(CENTER)] });

  await waitFor(() => expect(getRequests('get', '/map').at(-1)?.params.bbox).toBeDefined());
  expect(getCamera().center).toEqual(CENTER);
});

it('moves to another searched place', async () => {
  await renderExplore({ center: CENTER, name: 'Harwell' });

  await pressButton('Harwell. Search for another place');
  await searchForPlace(buildPlace());

  expect(await screen.findByRole('button', { name: /^Mill Road\. Search/ })).toBeOnTheScreen();
  expect(getCamera().center).toEqual({ lat: 48.21, lng: 11.3 });
});

it('moves the centre from the banner after a pan beyond the radius', async () => {
  const farPoint = { lat: 48.5, lng: 11.4 };
  await renderExplore({ center: CENTER, name: 'Harwell' });
  await expectLatestRequest('/map', { radiusKm: 3 });
  fireEvent(
    screen.getByTestId('map-surface'),
    'cameraIdle',
    { center: farPoint, zoom: 14 },
    { isGesture: true },
  );

  await pressButton('Explore');

  await expectLatestRequest('/map', farPoint);
  expect(screen.getByText('This area')).toBeOnTheScreen();
});

it('goes back from the search', async () => {
  const { navigation } = await renderExplore();

  await pressButton('Back');

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});
