import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMapContent } from '@test/builders/map';
import { buildPage } from '@test/builders/page';
import { buildPost, getTimeInHours } from '@test/builders/post';
import { getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { NearbyScreen } from './NearbyScreen';

const buildPostAt = (distanceMeters, overrides = {}) =>
  buildPost({
    id: `post-${distanceMeters}`,
    text: `Post at ${distanceMeters}`,
    distanceMeters,
    ...overrides,
  });

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const getLatestParams = () => getRequests('get', '/posts').at(-1).params;

async function renderList(posts = [buildPostAt(180)]) {
  mockApi.onGet('/posts').reply(200, buildPage(posts));
  const view = await renderScreen(NearbyScreen);
  await screen.findByText(/^(That's everything|Nothing within)/);
  return view;
}

function mockTwoPages(secondResponse) {
  mockApi
    .onGet('/posts')
    .reply(({ params }) =>
      params.cursor ? secondResponse : [200, buildPage([buildPostAt(180)], 'cursor-1')],
    );
}

beforeEach(() => {
  mockApi.onGet('/map').reply(200, buildMapContent({ totalCount: 48 }));
});

it('counts the posts within the radius', async () => {
  await renderList();

  expect(await screen.findByText('48 posts within 2 km')).toBeOnTheScreen();
});

it('groups posts by distance', async () => {
  await renderList([300, 500, 1800].map((distance) => buildPostAt(distance)));

  expect(screen.getAllByText(/^(Within|Post at)/).map(({ props }) => props.children)).toEqual([
    'Within 500 m',
    'Post at 300',
    'Post at 500',
    'Within 2 km',
    'Post at 1800',
  ]);
});

it('opens Detail from a card', async () => {
  const { navigation } = await renderList();

  await pressButton(/Post at 180/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PostDetail',
    params: { postId: 'post-180' },
  });
});

it('loads the next page at the end of the list', async () => {
  mockTwoPages([200, buildPage([buildPostAt(900)])]);
  await renderScreen(NearbyScreen);

  fireEvent(await screen.findByTestId('post-list'), 'endReached');

  expect(await screen.findByText('Post at 900')).toBeOnTheScreen();
});

it('retries a page that failed', async () => {
  mockTwoPages([503]);
  await renderScreen(NearbyScreen);
  fireEvent(await screen.findByTestId('post-list'), 'endReached');
  await screen.findByText("Couldn't load more posts.");
  mockTwoPages([200, buildPage([buildPostAt(900)])]);

  await pressButton('Retry');

  expect(await screen.findByText('Post at 900')).toBeOnTheScreen();
});

it('refetches on a pull', async () => {
  await renderList();
  mockApi.onGet('/posts').reply(200, buildPage([buildPostAt(40)]));

  fireEvent(screen.getByTestId('post-list'), 'refresh');

  expect(await screen.findByText('Post at 40')).toBeOnTheScreen();
});

it('narrows events to the weekend', async () => {
  await renderList();

  fireEvent.press(screen.getByRole('radio', { name: 'This weekend' }));

  await waitFor(() => expect(getLatestParams().eventsFrom).toBeDefined());
});

it('hides a layer from the filter sheet', async () => {
  await renderList();

  await pressButton('2 km');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Alerts' }));

  await waitFor(() => expect(getLatestParams().layers).toBe('posts,events,businesses,circles'));
});

it('changes the radius from the filter sheet', async () => {
  await renderList();

  await pressButton('2 km');
  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await waitFor(() => expect(getLatestParams().radiusKm).toBe(1.5));
});

it.each([
  ['New post', 'SignIn'],
  ['Explore another area', 'Explore'],
])('leads a guest from "%s" to %s', async (name, routeName) => {
  const { navigation } = await renderList();

  await pressButton(name);

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});

it('offers a first post and a wider radius in an empty area', async () => {
  await renderList([]);

  expect(screen.getByRole('button', { name: 'Post the first' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Widen to 5 km' })).toBeOnTheScreen();
});

it('loads the posts on Retry after a failure', async () => {
  mockApi.onGet('/posts').reply(503);
  await renderScreen(NearbyScreen);
  await screen.findByText("Couldn't load this");
  mockApi.onGet('/posts').reply(200, buildPage([buildPostAt(180)]));

  await pressButton('Retry');

  expect(await screen.findByText('Post at 180')).toBeOnTheScreen();
});

it('keeps only unexpired cached posts under the Offline banner', async () => {
  jest.useFakeTimers();
  await renderList([buildPostAt(100, { expiresAt: getTimeInHours(0.1) }), buildPostAt(180)]);
  act(() => onlineManager.setOnline(false));

  await act(() => jest.advanceTimersByTimeAsync(6 * 60_000));

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Post at/).map(({ props }) => props.children)).toEqual([
    'Post at 180',
  ]);
});
