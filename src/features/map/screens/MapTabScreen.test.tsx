import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildAlertMarker, buildHeatSpot, buildMapContent, buildMarker } from '@test/builders/map';
import { buildPage } from '@test/builders/page';
import { getTimeInHours } from '@test/builders/post';
import { DEVICE_POSITION } from '@test/fakes/createFakeAdapters';
import { getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { MapTabScreen } from './MapTabScreen';

const QUESTION = /bike repair/;

async function renderMap(
  content = { markers: [buildMarker()] },
  { circles = [], ...options } = {},
) {
  mockApi.onGet('/map').reply(200, buildMapContent(content));
  mockApi.onGet('/circles').reply(200, buildPage(circles));
  const view = await renderScreen(MapTabScreen, options);
  await screen.findByText(/^\d+ posts?$/);
  return view;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const getLatestParams = () => getRequests('get', '/map').at(-1).params;
const getSurface = () => screen.getByTestId('map-surface');
const moveCamera = (change) =>
  fireEvent(
    getSurface(),
    'cameraIdle',
    { ...getSurface().props.camera, ...change },
    { isGesture: true },
  );

describe('markers', () => {
  it('opens Detail from a marker', async () => {
    const { navigation } = await renderMap();

    await pressButton(QUESTION);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PostDetail',
      params: { postId: 'post-1' },
    });
  });

  it.each([
    ['Danger: Gas leak', buildAlertMarker()],
    ['Danger: Gas leak. Resolved', buildAlertMarker({ status: 'resolved' })],
    ['Question: Keys?. In a circle', buildMarker({ label: 'Keys?', layer: 'circles' })],
    [
      'Live music: Jazz',
      buildMarker({
        kind: 'event',
        layer: 'events',
        eventCategory: 'music',
        label: 'Jazz',
        eventStartsAt: getTimeInHours(5),
      }),
    ],
  ])('announces a marker as "%s"', async (name, marker) => {
    await renderMap({ markers: [marker] });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('lists the posts at one point, and opens the chosen one', async () => {
    const markers = ['First', 'Second', 'Third'].map((label) => buildMarker({ id: label, label }));
    const { navigation } = await renderMap({ markers });

    await pressButton('3 posts here');
    await pressButton(/Third/);

    expect(navigation.getCurrentRoute().params).toEqual({ postId: 'Third' });
  });

  it('zooms in on a count whose posts can be drawn apart', async () => {
    await renderMap({
      markers: [buildMarker(), buildMarker({ id: 'post-2', displayLng: 11.3006 })],
    });

    await pressButton('2 posts here');

    expect(screen.getAllByRole('button', { name: QUESTION })).toHaveLength(2);
  });

  it('leads from a heat spot to Explore', async () => {
    const heatSpot = buildHeatSpot();
    const { navigation } = await renderMap({ heatSpots: [heatSpot] });

    await pressButton('23 balloons here');
    await pressButton('Explore');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Explore',
      params: { center: { lat: heatSpot.lat, lng: heatSpot.lng } },
    });
  });

  it('opens a heat spot into its markers at street zoom', async () => {
    await renderMap({ heatSpots: [buildHeatSpot()] });
    mockApi
      .onGet('/map')
      .reply(({ params }) => [
        200,
        buildMapContent(params.bbox ? { markers: [buildMarker()] } : {}),
      ]);

    moveCamera({ zoom: 17 });

    expect(await screen.findByRole('button', { name: QUESTION })).toBeOnTheScreen();
  });

  it('makes no request for a pan above street zoom', async () => {
    await renderMap({ heatSpots: [buildHeatSpot()] });

    await act(async () => moveCamera({ center: { lat: 48.205, lng: 11.3 } }));

    expect(getRequests('get', '/map')).toHaveLength(1);
  });
});

describe('controls', () => {
  it('hides a layer', async () => {
    await renderMap();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Posts', checked: true }));

    expect(screen.queryByRole('button', { name: QUESTION })).not.toBeOnTheScreen();
    await waitFor(() => expect(getLatestParams().layers).toBe('alerts,events,businesses,circles'));
  });

  it('narrows events to today', async () => {
    await renderMap();

    await pressButton('Any time');
    fireEvent.press(await screen.findByRole('radio', { name: 'Today' }));

    await waitFor(() => expect(getLatestParams().eventsUntil).toBeDefined());
  });

  it('lets a screen reader widen the radius', async () => {
    await renderMap();

    fireEvent(screen.getByRole('adjustable', { name: 'Radius' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '3 km' });
    await waitFor(() => expect(getLatestParams().radiusKm).toBe(3));
  });

  it('shows the dragged radius without requesting it', async () => {
    await renderMap();

    await act(async () => fireEvent(screen.getByRole('adjustable'), 'preview', 5));

    expect(screen.getByText('5 km')).toBeOnTheScreen();
    expect(getLatestParams().radiusKm).toBe(2);
  });

  it('acceptance 9: offers Explore after a pan of 15 km with a radius of 2 km', async () => {
    const { navigation } = await renderMap();
    const center = { lat: DEVICE_POSITION.lat + 0.135, lng: DEVICE_POSITION.lng };

    moveCamera({ center });
    await pressButton('Explore');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Explore', params: { center } });
  });

  it('shows no Explore banner inside the radius', async () => {
    await renderMap();

    moveCamera({ center: { lat: DEVICE_POSITION.lat + 0.017, lng: DEVICE_POSITION.lng } });

    expect(screen.queryByText(/beyond your/)).not.toBeOnTheScreen();
  });

  it("recentres on the viewer's position", async () => {
    await renderMap();
    moveCamera({ center: { lat: 49, lng: 12 } });

    await pressButton('Recentre the map');

    expect(getSurface().props.camera.center).toEqual(DEVICE_POSITION);
  });

  it("moves to the route's focus point", async () => {
    const focusPoint = { lat: 48.21, lng: 11.31 };

    await renderMap(undefined, { params: { focusPoint } });

    expect(getSurface().props.camera.center).toEqual(focusPoint);
  });

  it.each([
    ['SignIn', undefined],
    ['Compose', buildMe()],
  ])('leads from "+" to %s', async (routeName, viewer) => {
    const { navigation } = await renderMap(undefined, { viewer });

    await pressButton('New post');

    expect(navigation.getCurrentRoute().name).toBe(routeName);
  });

  it("outlines a member's circle zones only while the Circles layer is on", async () => {
    await renderMap(undefined, {
      viewer: buildMe(),
      circles: [{ id: 'circle-1', ...DEVICE_POSITION, radiusKm: 1 }],
    });
    const listZones = () => getSurface().props.circles.filter((circle) => circle.isDashed);
    await waitFor(() => expect(listZones()).toHaveLength(1));

    fireEvent.press(screen.getByRole('checkbox', { name: 'Circles' }));

    expect(listZones()).toEqual([]);
  });
});

describe('states', () => {
  it('shows progress until the posts arrive', async () => {
    mockApi.onGet('/map').reply(() => new Promise(() => {}));

    await renderScreen(MapTabScreen);

    expect(
      await screen.findByRole('progressbar', { name: 'Looking for posts nearby' }),
    ).toBeOnTheScreen();
  });

  it('loads the posts on Retry after a failure', async () => {
    mockApi.onGet('/map').timeout();
    await renderScreen(MapTabScreen);
    await screen.findByText(/took too long/);
    mockApi.onGet('/map').reply(200, buildMapContent({ markers: [buildMarker()] }));

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: QUESTION })).toBeOnTheScreen();
  });

  it('offers a wider radius in an empty area', async () => {
    await renderMap({});

    await pressButton('Widen to 5 km');

    await waitFor(() => expect(getLatestParams().radiusKm).toBe(5));
  });

  it('offers to reset filters that hide everything', async () => {
    await renderMap();
    screen.getAllByRole('checkbox').forEach((chip) => fireEvent.press(chip));

    await pressButton('Show everything');

    expect(await screen.findByRole('button', { name: QUESTION })).toBeOnTheScreen();
  });

  it('keeps cached markers under the Offline banner', async () => {
    await renderMap();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: QUESTION })).toBeOnTheScreen();
  });

  it('removes a cached marker and its count when it expires', async () => {
    jest.useFakeTimers();
    await renderMap({ markers: [buildMarker({ expiresAt: getTimeInHours(0.1) })] });
    act(() => onlineManager.setOnline(false));

    await act(() => jest.advanceTimersByTimeAsync(6 * 60_000));

    expect(screen.queryByRole('button', { name: QUESTION })).not.toBeOnTheScreen();
    expect(screen.getByText('0 posts')).toBeOnTheScreen();
  });

  it('refetches every minute', async () => {
    jest.useFakeTimers();
    await renderMap();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(getRequests('get', '/map')).toHaveLength(2);
  });
});
