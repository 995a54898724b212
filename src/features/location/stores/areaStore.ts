import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDistanceMeters, type GeoPoint } from '@/core/geo';
import { onSignOut } from '@/core/session';

/** A smaller move is GPS noise. Following it would discard the posts cached for the centre. */
const MIN_CENTER_MOVE_METERS = 25;

/** `unavailable` means that permission is granted, but no position arrived within the timeout. */
export type PositionStatus =
  'locating' | 'unasked' | 'granted' | 'coarse' | 'denied' | 'unavailable';

export interface ChosenPlace {
  point: GeoPoint;
  /** Null for a point that was picked on the map. */
  name: string | null;
}

export interface PositionReading {
  point: GeoPoint;
  isCoarse: boolean;
}

interface AreaState {
  status: PositionStatus;
  position: GeoPoint | null;
  /** Follows `position`, and is persisted so that an offline start finds its cached posts. */
  positionCenter: GeoPoint | null;
  /** The centre while there is no `positionCenter`. */
  lastPlace: ChosenPlace | null;
}

let markRestored: () => void;

/** Resolves once the persisted area is read. An earlier update would be overwritten by it. */
export const areaRestoration = new Promise<void>((resolve) => {
  markRestored = resolve;
});

export const useAreaStore = create<AreaState>()(
  persist(
    (): AreaState => ({
      status: 'locating',
      position: null,
      positionCenter: null,
      lastPlace: null,
    }),
    {
      name: 'hereabouts.area',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ positionCenter, lastPlace }) => ({ positionCenter, lastPlace }),
      onRehydrateStorage: () => () => markRestored(),
    },
  ),
);

/** Offline, the centre stays on the area whose posts are cached. */
function moveCenterToPosition(): void {
  const { position, positionCenter } = useAreaStore.getState();
  if (!position) return;
  const shouldMove =
    !positionCenter ||
    (onlineManager.isOnline() &&
      getDistanceMeters(positionCenter, position) >= MIN_CENTER_MOVE_METERS);
  if (shouldMove) useAreaStore.setState({ positionCenter: position });
}

export function recordPosition({ point, isCoarse }: PositionReading): void {
  useAreaStore.setState({ status: isCoarse ? 'coarse' : 'granted', position: point });
  moveCenterToPosition();
}

export function recordPositionTimeout(): void {
  useAreaStore.setState({ status: 'unavailable', position: null });
}

export function recordMissingPermission(status: 'unasked' | 'denied'): void {
  useAreaStore.setState({ status, position: null, positionCenter: null });
}

/** Without a current position, the place also replaces the centre of an earlier one. */
export function recordChosenPlace(lastPlace: ChosenPlace): void {
  useAreaStore.setState(({ position, positionCenter }) => ({
    lastPlace,
    positionCenter: position && positionCenter,
  }));
}

onlineManager.subscribe(moveCenterToPosition);

onSignOut(() =>
  useAreaStore.setState(({ position }) => ({ lastPlace: null, positionCenter: position })),
);
