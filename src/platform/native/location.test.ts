import * as Location from 'expo-location';

import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const buildFix = (latitude, longitude) => ({ coords: { latitude, longitude } });

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockResolvedValue(buildFix(48.2, 11.3));
  Location.getLastKnownPositionAsync.mockResolvedValue(buildFix(48.1, 11.2));
});

it('reads the current position', async () => {
  expect(await nativeLocation.readPosition()).toEqual({ lat: 48.2, lng: 11.3, isCoarse: false });
});

it('returns the answer to the foreground permission prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await nativeLocation.requestPermission()).toBe('denied');
});

it('reads no position without permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await nativeLocation.readPosition()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'flags the position as coarse for permission %j',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

    expect(await nativeLocation.readPosition()).toMatchObject({ isCoarse: true });
  },
);

it('falls back to the last known position after the timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = nativeLocation.readPosition({ timeoutMs: 3000 });
  await jest.advanceTimersByTimeAsync(3000);

  expect(await position).toMatchObject({ lat: 48.1, lng: 11.2 });
});

it('resolves with null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await nativeLocation.readPosition()).toBeNull();
});

it.each([true, false])("passes mayPrompt=%s to Android's settings dialog", async (mayPrompt) => {
  await nativeLocation.readPosition({ mayPrompt });

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: mayPrompt }),
  );
});
