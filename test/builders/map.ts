import type { HeatSpot, MapContent, MapMarker } from '@/services/map';

import { DEVICE_POSITION } from '../fakes/createFakeAdapters';
import { getTimeInHours } from './post';

export function buildMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    id: 'post-1',
    kind: 'balloon',
    layer: 'posts',
    balloonType: 'question',
    alertType: null,
    eventCategory: null,
    label: 'Anyone know a good bike repair nearby?',
    displayLat: DEVICE_POSITION.lat + 0.002,
    displayLng: DEVICE_POSITION.lng,
    status: 'active',
    expiresAt: getTimeInHours(21),
    isOwner: false,
    isInHeatSpot: false,
    cover: null,
    eventStartsAt: null,
    businessLogoUrl: null,
    ...overrides,
  };
}

export function buildAlertMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return buildMarker({
    id: 'alert-1',
    kind: 'alert',
    layer: 'alerts',
    balloonType: null,
    alertType: 'danger',
    label: 'Gas leak',
    ...overrides,
  });
}

export function buildHeatSpot(overrides: Partial<HeatSpot> = {}): HeatSpot {
  return {
    id: 1,
    lat: DEVICE_POSITION.lat - 0.004,
    lng: DEVICE_POSITION.lng,
    count: 23,
    ...overrides,
  };
}

export function buildMapContent({
  markers = [],
  heatSpots = [],
  ...overrides
}: Partial<MapContent> = {}): MapContent {
  const totalCount = heatSpots.reduce((sum, { count }) => sum + count, markers.length);
  return { markers, heatSpots, totalCount, isTruncated: false, ...overrides };
}
