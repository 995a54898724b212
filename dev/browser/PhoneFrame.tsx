import { useSyncExternalStore } from 'react';

import { readPreviewDevice, updatePreviewDevice, type PreviewDevice } from './previewDevice';

const LOCATION_STATES: Record<string, Partial<PreviewDevice>> = {
  'Not asked yet': { locationPermission: 'undetermined', isLocationCoarse: false },
  Precise: { locationPermission: 'granted', isLocationCoarse: false },
  'Approximate only': { locationPermission: 'granted', isLocationCoarse: true },
  Denied: { locationPermission: 'denied', isLocationCoarse: false },
};

function getLocationStateName(): string | undefined {
  const device = readPreviewDevice();
  return Object.entries(LOCATION_STATES).find(
    ([, state]) =>
      state.locationPermission === device.locationPermission &&
      state.isLocationCoarse === device.isLocationCoarse,
  )?.[0];
}

function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** An iframe gives the app a phone's window size, which modals and measurements depend on. */
export function PhoneFrame() {
  const locationStateName = useSyncExternalStore(subscribeToStorage, getLocationStateName);
  return (
    <main className="phone-frame">
      <iframe title="Hereabouts" src={window.location.href} allow="clipboard-write" />
      <label>
        Location permission{' '}
        <select
          value={locationStateName}
          onChange={(event) => {
            updatePreviewDevice(LOCATION_STATES[event.target.value] ?? {});
            window.location.reload();
          }}
        >
          {Object.keys(LOCATION_STATES).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </main>
  );
}
