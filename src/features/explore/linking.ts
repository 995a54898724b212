import type { GeoPoint } from '@/core/geo';

const POINT_PATTERN = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/;

/** A link with an invalid centre opens the search. */
function parseCenter(text: string): GeoPoint | undefined {
  const match = POINT_PATTERN.exec(text);
  const [lat, lng] = [Number(match?.[1]), Number(match?.[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** Links look like `explore?center=48.2,11.3&name=Old%20Town`. */
export const exploreLinking = {
  path: 'explore',
  parse: { center: parseCenter, isHeatSpot: (text: string) => text === 'true' },
  stringify: { center: (point?: GeoPoint) => (point ? `${point.lat},${point.lng}` : '') },
};
