import type { PermissionStatus } from '@/platform';

/** The state of the simulated phone. End-to-end tests write it before the page loads. */
export interface PreviewDevice {
  apiPort: string;
  /** Null simulates a timeout. */
  position: { lat: number; lng: number } | null;
  locationPermission: PermissionStatus;
  /** The answer to the next location prompt. */
  locationAnswer: 'granted' | 'denied';
  isLocationCoarse: boolean;
  /** True leaves each position read unanswered. */
  isLocationPending: boolean;
  isCameraDenied: boolean;
  isCalendarDenied: boolean;
  /** False shows the Pro screen as the production entry does. */
  hasBilling: boolean;
  /** False shows the notification settings as the production entry does. */
  hasPush: boolean;
}

export const PREVIEW_STORAGE_KEYS = {
  device: 'preview.device',
  session: 'preview.session',
  calendar: 'preview.calendar',
} as const;

export const DEMO_TOWN_CENTER = { lat: 48.2, lng: 11.3 };

const DEFAULT_DEVICE: PreviewDevice = {
  apiPort: process.env.EXPO_PUBLIC_API_PORT ?? '8000',
  position: DEMO_TOWN_CENTER,
  locationPermission: 'undetermined',
  locationAnswer: 'granted',
  isLocationCoarse: false,
  isLocationPending: false,
  isCameraDenied: false,
  isCalendarDenied: false,
  hasBilling: true,
  hasPush: true,
};

function readOverrides(): Partial<PreviewDevice> {
  return JSON.parse(
    localStorage.getItem(PREVIEW_STORAGE_KEYS.device) ?? '{}',
  ) as Partial<PreviewDevice>;
}

export function readPreviewDevice(): PreviewDevice {
  return { ...DEFAULT_DEVICE, ...readOverrides() };
}

export function updatePreviewDevice(changes: Partial<PreviewDevice>): void {
  localStorage.setItem(
    PREVIEW_STORAGE_KEYS.device,
    JSON.stringify({ ...readOverrides(), ...changes }),
  );
}
