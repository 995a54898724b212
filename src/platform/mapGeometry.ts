import type { GeoPoint } from '@/core/geo';

import type { SurfaceCamera, SurfacePadding } from './map';

export const MIN_CAMERA_ZOOM = 3;
export const MAX_CAMERA_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 300;
export const ZERO_PADDING: SurfacePadding = { top: 0, right: 0, bottom: 0, left: 0 };

export const TILE_SIZE_POINTS = 256;
const EQUATOR_LENGTH_METERS = 40_075_016.686;
const MAX_MERCATOR_LATITUDE = 85.051;
const CIRCLE_SEGMENT_COUNT = 96;

/** A Web Mercator position, with the world as the unit square and y pointing south. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export function projectPoint({ lat, lng }: GeoPoint): WorldPoint {
  const latitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI),
  };
}

/** Wraps the longitude into [-180, 180). */
export function unprojectPoint({ x, y }: WorldPoint): GeoPoint {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

export function getWorldSizePoints(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

/** The shorter way from `fromX` to `toX`, which may cross the antimeridian. */
export function getWrappedDeltaX(fromX: number, toX: number): number {
  const deltaX = toX - fromX;
  return deltaX - Math.round(deltaX);
}

export function getWorldLengthMeters(latitude: number): number {
  return EQUATOR_LENGTH_METERS * Math.cos((latitude * Math.PI) / 180);
}

/** The zoom level at which `spanMeters` at `center` covers `spanPoints` on screen. */
export function getZoomForSpan(center: GeoPoint, spanMeters: number, spanPoints: number): number {
  const worldSizePoints = (getWorldLengthMeters(center.lat) * spanPoints) / spanMeters;
  const zoom = Math.log2(worldSizePoints / TILE_SIZE_POINTS);
  return Math.max(MIN_CAMERA_ZOOM, Math.min(MAX_CAMERA_ZOOM, zoom));
}

/** A closed ring, for outlines that a map's own circle cannot draw. */
export function getCircleRing(center: GeoPoint, radiusMeters: number): GeoPoint[] {
  const { x, y } = projectPoint(center);
  const radius = radiusMeters / getWorldLengthMeters(center.lat);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return unprojectPoint({ x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) });
  });
}

/** The closest camera, up to `maxZoom`, that shows `origin` and all `points` within `size`. */
export function getCameraForPoints(
  origin: GeoPoint,
  points: readonly GeoPoint[],
  size: ViewSize,
  maxZoom: number,
): SurfaceCamera {
  const originX = projectPoint(origin).x;
  const projectedPoints = [origin, ...points].map(projectPoint);
  const xValues = projectedPoints.map(({ x }) => originX + getWrappedDeltaX(originX, x));
  const yValues = projectedPoints.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const worldSizePoints = Math.min(
    Math.max(1, size.width) / (right - left),
    Math.max(1, size.height) / (bottom - top),
  );
  const zoom = Math.log2(worldSizePoints / TILE_SIZE_POINTS);
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: Math.max(MIN_CAMERA_ZOOM, Math.min(maxZoom, zoom)),
  };
}
