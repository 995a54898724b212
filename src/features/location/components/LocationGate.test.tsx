import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';

import { buildPlace } from '@test/builders/place';
import { createFakeAdapters, denyLocation, DEVICE_POSITION } from '@test/fakes/createFakeAdapters';
import { renderScreen } from '@test/renderScreen';
import { searchForPlace } from '@test/searchForPlace';

import { useAreaStore } from '../stores/areaStore';
import { LocationGate } from './LocationGate';
import { LocationNotice } from './LocationNotice';

const LAST_AREA = { lat: 48.25, lng: 11.3 };

function GatedScreen() {
  return (
    <LocationGate>
      {({ lat, lng }) => (
        <>
          <Text>{`Centre ${lat},${lng}`}</Text>
          <LocationNotice />
        </>
      )}
    </LocationGate>
  );
}

function renderGate(prepareAdapters = (_adapters) => {}) {
  const adapters = createFakeAdapters();
  prepareAdapters(adapters);
  return renderScreen(GatedScreen, { adapters });
}

const leaveUnasked = ({ location }) =>
  location.getPermissionStatus.mockResolvedValue('undetermined');
const simulateTimeout = ({ location }) => location.readPosition.mockResolvedValue(null);
const findCenter = ({ lat, lng }) => screen.findByText(`Centre ${lat},${lng}`);
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function restoreArea(state) {
  await AsyncStorage.setItem('hereabouts.area', JSON.stringify({ state, version: 0 }));
  await useAreaStore.persist.rehydrate();
}

async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

describe('first launch', () => {
  it('explains the use of location before the system asks', async () => {
    const { adapters } = await renderGate(leaveUnasked);

    expect(await screen.findByText('Only while the app is open')).toBeOnTheScreen();
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  it('centres on the position once the user allows it', async () => {
    await renderGate(leaveUnasked);

    await pressButton('Use my location');

    expect(await findCenter(DEVICE_POSITION)).toBeOnTheScreen();
  });

  it('opens place search when the user refuses the prompt', async () => {
    const { adapters } = await renderGate(leaveUnasked);
    adapters.location.requestPermission.mockResolvedValue('denied');

    await pressButton('Use my location');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  it('lets the user choose a place without a prompt', async () => {
    const { adapters } = await renderGate(leaveUnasked);

    await pressButton('Choose a place instead');
    await searchForPlace(buildPlace());

    expect(await findCenter(buildPlace())).toBeOnTheScreen();
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });
});

describe('denied', () => {
  it('opens the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderGate(denyLocation);

    await pressButton(/Open Settings/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('centres on the last searched place after a restart, not on the last position', async () => {
    await restoreArea({
      positionCenter: DEVICE_POSITION,
      lastPlace: { name: 'Harwell', point: LAST_AREA },
    });

    await renderGate(denyLocation);

    expect(await screen.findByText('Location is off · showing Harwell')).toBeOnTheScreen();
    expect(await findCenter(LAST_AREA)).toBeOnTheScreen();
  });

  it('centres on a point picked on the map', async () => {
    await renderGate(denyLocation);

    await pressButton('Pick a point on the map');
    fireEvent(await screen.findByTestId('map-surface'), 'cameraIdle', {
      center: LAST_AREA,
      zoom: 15,
    });
    await pressButton('Use this spot');

    expect(await findCenter(LAST_AREA)).toBeOnTheScreen();
  });

  it('changes the area from the notice', async () => {
    await restoreArea({ lastPlace: { name: 'Harwell', point: LAST_AREA } });
    await renderGate(denyLocation);

    await pressButton('Change');
    await searchForPlace(buildPlace());

    expect(await findCenter(buildPlace())).toBeOnTheScreen();
  });

  it('uses the position after the user allows it in the system settings', async () => {
    const { adapters } = await renderGate(denyLocation);
    await screen.findByRole('searchbox');
    Object.assign(adapters.location, createFakeAdapters().location);

    await returnToForeground();

    expect(await findCenter(DEVICE_POSITION)).toBeOnTheScreen();
  });
});

describe('granted', () => {
  it('shows progress until the first position arrives', async () => {
    await renderGate(({ location }) =>
      location.readPosition.mockReturnValue(new Promise(() => {})),
    );

    expect(screen.getByRole('progressbar', { name: 'Finding where you are…' })).toBeOnTheScreen();
  });

  it('offers the area chooser while the position is pending', async () => {
    await renderGate(({ location }) =>
      location.readPosition.mockReturnValue(new Promise(() => {})),
    );

    await pressButton('Choose an area yourself');

    expect(screen.getByRole('heading', { name: 'Choose your area' })).toBeOnTheScreen();
  });

  it('reads no position while the app is in the background', async () => {
    const { adapters } = await renderGate();
    await findCenter(DEVICE_POSITION);

    await act(async () => focusManager.setFocused(false));

    expect(adapters.location.readPosition).toHaveBeenCalledTimes(1);
    act(() => focusManager.setFocused(undefined));
  });

  it('says so when the position is coarse', async () => {
    await renderGate(({ location }) =>
      location.readPosition.mockResolvedValue({ ...DEVICE_POSITION, isCoarse: true }),
    );

    expect(await screen.findByText('Using your approximate location')).toBeOnTheScreen();
  });

  it('retries after a timeout', async () => {
    const { adapters } = await renderGate(simulateTimeout);
    await screen.findByText(/We couldn't find you/);
    adapters.location.readPosition.mockResolvedValue({ ...DEVICE_POSITION, isCoarse: false });

    await pressButton(/Retry/);

    expect(await findCenter(DEVICE_POSITION)).toBeOnTheScreen();
  });

  it('keeps the last area after a timeout', async () => {
    await restoreArea({ positionCenter: LAST_AREA });

    await renderGate(simulateTimeout);

    expect(await screen.findByText("Couldn't find you · showing your last area")).toBeOnTheScreen();
    expect(await findCenter(LAST_AREA)).toBeOnTheScreen();
  });

  it('keeps the centre when the position moves by a few metres', async () => {
    const lastCenter = { lat: 48.2001, lng: 11.3 };
    await restoreArea({ positionCenter: lastCenter });

    await renderGate();

    await waitFor(() => expect(useAreaStore.getState().position).toEqual(DEVICE_POSITION));
    expect(await findCenter(lastCenter)).toBeOnTheScreen();
  });

  it('stays on the last area after an offline start until the connection returns', async () => {
    await restoreArea({ positionCenter: LAST_AREA });
    onlineManager.setOnline(false);
    await renderGate();
    await waitFor(() => expect(useAreaStore.getState().position).toEqual(DEVICE_POSITION));
    expect(await findCenter(LAST_AREA)).toBeOnTheScreen();

    act(() => onlineManager.setOnline(true));

    expect(await findCenter(DEVICE_POSITION)).toBeOnTheScreen();
  });
});
