import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlace } from '@test/builders/place';
import { denyLocation, DEVICE_POSITION } from '@test/fakes/createFakeAdapters';
import { renderScreen } from '@test/renderScreen';
import { searchForPlace } from '@test/searchForPlace';

import { PointPickerModal } from './PointPickerModal';

const INITIAL_POINT = { lat: 48.22, lng: 11.31 };

async function renderPicker(props = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  const view = await renderScreen(() => (
    <PointPickerModal
      visible
      title="Where is it?"
      initialPoint={INITIAL_POINT}
      {...handlers}
      {...props}
    />
  ));
  return { ...view, ...handlers };
}

const getSurface = () => screen.getByTestId('map-surface');
const panMapTo = (center) => fireEvent(getSurface(), 'cameraIdle', { center, zoom: 16 });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('confirms the point under the pin after a pan', async () => {
  const { onConfirm } = await renderPicker();

  panMapTo({ lat: 48.23, lng: 11.32 });
  pressButton('Use this spot');

  expect(onConfirm).toHaveBeenCalledWith({ lat: 48.23, lng: 11.32 }, null);
});

it('cannot confirm while the map moves', async () => {
  await renderPicker();

  fireEvent(getSurface(), 'cameraMoveStart');

  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

it('confirms a search result with its name', async () => {
  const { onConfirm } = await renderPicker();

  pressButton('Search for a place or address');
  await searchForPlace(buildPlace());
  pressButton('Use this spot');

  expect(onConfirm).toHaveBeenCalledWith({ lat: 48.21, lng: 11.3 }, 'Mill Road');
});

it('drops the name when the pin leaves the search result', async () => {
  const { onConfirm } = await renderPicker();
  pressButton('Search for a place or address');
  await searchForPlace(buildPlace());

  panMapTo(INITIAL_POINT);
  pressButton('Use this spot');

  expect(onConfirm).toHaveBeenCalledWith(INITIAL_POINT, null);
});

it('moves the pin to the position', async () => {
  await renderPicker();

  pressButton('Use my location');

  await waitFor(() => expect(getSurface().props.camera.center).toEqual(DEVICE_POSITION));
});

it('says so when there is no position', async () => {
  const { adapters } = await renderPicker();
  denyLocation(adapters);

  pressButton('Use my location');

  await waitFor(() =>
    expect(adapters.toast.show).toHaveBeenCalledWith(expect.objectContaining({ tone: 'warning' })),
  );
});

it('refuses a point outside the boundary', async () => {
  await renderPicker({ boundary: { center: INITIAL_POINT, radiusMeters: 1000 } });

  panMapTo({ ...INITIAL_POINT, lat: 48.23 });

  expect(screen.getByText("That's 110 m outside the zone.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

it('closes without confirming', async () => {
  const { onClose, onConfirm } = await renderPicker();

  pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
