import type { Feature, Position } from 'geojson';

import type { Path, Vector } from './geometry';

const TOWN_CENTER = { lat: 48.2, lng: 11.3 };
const METERS_PER_DEGREE_LATITUDE = 111_195;
const METERS_PER_DEGREE_LONGITUDE =
  METERS_PER_DEGREE_LATITUDE * Math.cos((TOWN_CENTER.lat * Math.PI) / 180);

export type LineKind =
  'primary' | 'secondary' | 'collector' | 'minor' | 'track' | 'footpath' | 'river' | 'railway';
export type AreaKind = 'park' | 'lake' | 'square';
export type LabelKind = AreaKind | 'district';

export function convertToVector([lng = 0, lat = 0]: Position): Vector {
  return [
    (lng - TOWN_CENTER.lng) * METERS_PER_DEGREE_LONGITUDE,
    (lat - TOWN_CENTER.lat) * METERS_PER_DEGREE_LATITUDE,
  ];
}

function convertToPosition([x, y]: Vector): Position {
  return [
    TOWN_CENTER.lng + x / METERS_PER_DEGREE_LONGITUDE,
    TOWN_CENTER.lat + y / METERS_PER_DEGREE_LATITUDE,
  ];
}

export function buildLine(kind: LineKind, path: Path, name?: string): Feature {
  return {
    type: 'Feature',
    properties: { kind, name },
    geometry: { type: 'LineString', coordinates: path.map(convertToPosition) },
  };
}

export function buildArea(kind: AreaKind, ring: Path): Feature {
  return {
    type: 'Feature',
    properties: { kind },
    geometry: { type: 'Polygon', coordinates: [ring.map(convertToPosition)] },
  };
}

export function buildLabel(kind: LabelKind, point: Vector, name: string): Feature {
  return {
    type: 'Feature',
    properties: { kind: `${kind}-label`, name },
    geometry: { type: 'Point', coordinates: convertToPosition(point) },
  };
}
