import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useAdapters, type LocationAdapter } from '@/platform';

import {
  areaRestoration,
  recordMissingPermission,
  recordPosition,
  recordPositionTimeout,
  useAreaStore,
  type PositionReading,
} from '../stores/areaStore';

async function updatePosition(
  location: LocationAdapter,
  { mayPrompt }: { mayPrompt: boolean },
): Promise<PositionReading | null> {
  await areaRestoration;
  let permission = await location.getPermissionStatus();
  if (permission !== 'granted' && mayPrompt) permission = await location.requestPermission();
  if (permission !== 'granted') {
    recordMissingPermission(permission === 'denied' ? 'denied' : 'unasked');
    return null;
  }

  if (!useAreaStore.getState().position) useAreaStore.setState({ status: 'locating' });
  const position = await location.readPosition({ mayPrompt });
  if (!position) {
    recordPositionTimeout();
    return null;
  }
  const reading = { point: { lat: position.lat, lng: position.lng }, isCoarse: position.isCoarse };
  recordPosition(reading);
  return reading;
}

/**
 * Returns a function that reads the position once and updates `useViewerArea`. It resolves with
 * null after a denial or a timeout. It can open the system's prompt, so call it on a user action.
 */
export function usePositionReader(): () => Promise<PositionReading | null> {
  const { location } = useAdapters();
  return useCallback(() => updatePosition(location, { mayPrompt: true }), [location]);
}

/** Reads the position on mount and on each return to the foreground. It never prompts. */
export function useForegroundPosition(): void {
  const { location } = useAdapters();

  useEffect(() => {
    const refreshPosition = (): void => void updatePosition(location, { mayPrompt: false });
    if (!useAreaStore.getState().position) refreshPosition();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) refreshPosition();
    });
  }, [location]);
}
