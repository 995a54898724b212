import * as Location from 'expo-location';

import type { LocationAdapter } from '../adapters';

const DEFAULT_TIMEOUT_MS = 8_000;
const LAST_KNOWN_MAX_AGE_MS = 5 * 60_000;

/** expo-location has no timeout option, and a fix can take minutes indoors. */
async function readCurrentFix(
  timeoutMs: number,
  mayPrompt: boolean,
): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Closing the dialog is a return to the foreground, whose own read must not reopen it.
        mayShowUserSettingsDialog: mayPrompt,
      }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), timeoutMs);
      }),
    ]);
  } catch {
    // Location services are switched off.
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export const nativeLocation: LocationAdapter = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async readPosition({ timeoutMs = DEFAULT_TIMEOUT_MS, mayPrompt = false } = {}) {
    const permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return null;

    const fix =
      (await readCurrentFix(timeoutMs, mayPrompt)) ??
      (await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }));
    if (!fix) return null;

    return {
      lat: fix.coords.latitude,
      lng: fix.coords.longitude,
      isCoarse: permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse',
    };
  },
};
