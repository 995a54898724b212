import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '@/core/session';
import { buildMe } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { buildPlace } from '@test/builders/place';
import { DEVICE_POSITION } from '@test/fakes/createFakeAdapters';
import { getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { searchForPlace } from '@test/searchForPlace';

import { recordPosition } from '../stores/areaStore';
import { PlaceSearch } from './PlaceSearch';

const ATTRIBUTION = '© OpenStreetMap contributors';
const SELECTED_PLACE = { name: 'Mill Road', point: { lat: 48.21, lng: 11.3 } };

async function renderSearch({ places = [buildPlace()], viewer = undefined } = {}) {
  mockApi.onGet('/geocode').reply(200, buildPage(places));
  recordPosition({ point: DEVICE_POSITION, isCoarse: false });
  const onSelect = jest.fn();
  await renderScreen(() => <PlaceSearch onSelect={onSelect} />, { viewer });
  return { onSelect };
}

const typeText = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('sends one request for quickly typed text, with the centre', async () => {
  await renderSearch();

  ['m', 'mi', ' mill '].forEach(typeText);

  await screen.findByText('Mill Road');
  expect(getRequests('get', '/geocode').map(({ params }) => params)).toEqual([
    { q: 'mill', ...DEVICE_POSITION },
  ]);
});

it('shows the kind, locality, distance and attribution of a result', async () => {
  await renderSearch();

  typeText('mill');

  expect(await screen.findByText('Street · Millbrook')).toBeOnTheScreen();
  expect(screen.getByText('1.1 km')).toBeOnTheScreen();
  expect(screen.getByText(ATTRIBUTION)).toBeOnTheScreen();
});

it('marks sample places, and does not credit them to OpenStreetMap', async () => {
  await renderSearch({ places: [buildPlace({ source: 'sample' })] });

  typeText('mill');

  expect(await screen.findByText('Sample data')).toBeOnTheScreen();
  expect(screen.queryByText(ATTRIBUTION)).not.toBeOnTheScreen();
});

it('selects the first result with the search key', async () => {
  const { onSelect } = await renderSearch();
  typeText('mill');
  await screen.findByText('Mill Road');

  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expect(onSelect).toHaveBeenCalledWith(SELECTED_PLACE);
});

it('does not select a result of earlier text with the search key', async () => {
  const { onSelect } = await renderSearch();
  typeText('mill');
  await screen.findByText('Mill Road');

  typeText('castle');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expect(onSelect).not.toHaveBeenCalled();
});

it('says so when nothing matches', async () => {
  await renderSearch({ places: [] });

  typeText('<b>%');

  expect(await screen.findByText('No match for “<b>%”')).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  await renderSearch();
  mockApi.onGet('/geocode').timeout();
  typeText('mill');
  await screen.findByRole('button', { name: 'Retry' });
  mockApi.onGet('/geocode').reply(200, buildPage([buildPlace()]));

  pressButton('Retry');

  expect(await screen.findByText('Mill Road')).toBeOnTheScreen();
});

it('replaces earlier results with the offline state', async () => {
  await renderSearch();
  typeText('mill');
  await screen.findByText('Mill Road');
  act(() => onlineManager.setOnline(false));

  typeText('castle');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

describe('recent searches', () => {
  async function searchAndClear(name) {
    await searchForPlace(buildPlace({ name }));
    pressButton('Clear search');
  }

  it('lists each place once, with the latest first', async () => {
    await renderSearch();

    for (const name of ['Mill Road', 'Castle Road', 'Mill Road']) await searchAndClear(name);

    expect(screen.getAllByText(/ Road$/).map(({ props }) => props.children)).toEqual([
      'Mill Road',
      'Castle Road',
    ]);
  });

  it('clears them on request', async () => {
    await renderSearch();
    await searchAndClear('Mill Road');

    pressButton('Clear recent searches');

    expect(screen.queryByText('Mill Road')).not.toBeOnTheScreen();
  });

  it('clears them on sign-out', async () => {
    await renderSearch({ viewer: buildMe() });
    await searchAndClear('Mill Road');

    await act(endSession);

    await waitFor(() => expect(screen.queryByText('Mill Road')).not.toBeOnTheScreen());
  });
});
