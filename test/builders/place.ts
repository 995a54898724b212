import type { Place } from '@/services/geocoding';

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    name: 'Mill Road',
    kind: 'street',
    locality: 'Millbrook',
    lat: 48.21,
    lng: 11.3,
    source: 'osm',
    ...overrides,
  };
}
