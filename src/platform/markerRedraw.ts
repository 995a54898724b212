import { createContext, use } from 'react';

export const MarkerRedrawContext = createContext<(() => void) | undefined>(undefined);

/** Marker content calls the result after an image loads, so that the phone rasterises it again. */
export function useMarkerRedraw(): (() => void) | undefined {
  return use(MarkerRedrawContext);
}
