import { useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import {
  advanceTime,
  getSentFrames,
  getSocket,
  openSocket,
  receiveFrame,
  withRealtime,
} from '@test/realtime';
import { renderScreen } from '@test/renderScreen';

import { MIN_POSTS_REFETCH_INTERVAL_MS, useAreaUpdates } from './useAreaUpdates';

const fetchPosts = jest.fn(async () => []);

function HomeArea() {
  useAreaUpdates({ lat: 1, lng: 2 }, 3);
  useQuery({ queryKey: ['posts', 'map'], queryFn: fetchPosts });
  return null;
}

function ExploredArea() {
  useAreaUpdates({ lat: 9, lng: 9 }, 3);
  return null;
}

async function renderArea() {
  jest.useFakeTimers();
  const view = await renderScreen(withRealtime(HomeArea), { screens: { Explore: ExploredArea } });
  await openSocket();
  fetchPosts.mockClear();
  return view;
}

it('refetches at once when the area changes', async () => {
  await renderArea();

  await receiveFrame({ type: 'area:changed' });

  expect(fetchPosts).toHaveBeenCalledTimes(1);
});

it('merges a burst of changes into one more refetch', async () => {
  await renderArea();

  for (let index = 0; index < 50; index++) await receiveFrame({ type: 'area:changed' });
  await advanceTime(5 * MIN_POSTS_REFETCH_INTERVAL_MS);

  expect(fetchPosts).toHaveBeenCalledTimes(2);
});

it('subscribes again and catches up after a reconnect', async () => {
  await renderArea();

  act(() => getSocket().close(1006));
  await advanceTime(1_000);
  await openSocket();

  expect(getSentFrames('area:subscribe')).toEqual([
    { type: 'area:subscribe', lat: 1, lng: 2, radiusKm: 3 },
  ]);
  expect(fetchPosts).toHaveBeenCalledTimes(1);
});

it('follows the focused screen', async () => {
  const { navigation } = await renderArea();

  await act(async () => navigation.navigate('Explore'));
  await act(async () => navigation.goBack());

  expect(getSentFrames('area:subscribe').map((frame) => frame.lat)).toEqual([1, 9, 1]);
});
