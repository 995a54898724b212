import type { Feature, FeatureCollection } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';

import type { GeoPoint } from '@/core/geo';
import { getCircleRing, type SurfaceCircle, type SurfacePolyline } from '@/platform';

export const SHAPE_SOURCE_ID = 'shapes';

export const SHAPE_LAYERS: LayerSpecification[] = [
  {
    id: 'shape-fill',
    type: 'fill',
    source: SHAPE_SOURCE_ID,
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': ['get', 'fillColor'], 'fill-antialias': false },
  },
  {
    id: 'shape-solid',
    type: 'line',
    source: SHAPE_SOURCE_ID,
    filter: ['!', ['get', 'isDashed']],
    paint: { 'line-color': ['get', 'strokeColor'], 'line-width': 1.5 },
  },
  {
    id: 'shape-dashed',
    type: 'line',
    source: SHAPE_SOURCE_ID,
    filter: ['get', 'isDashed'],
    paint: { 'line-color': ['get', 'strokeColor'], 'line-width': 2, 'line-dasharray': [2.5, 2.5] },
  },
];

const convertToPositions = (points: readonly GeoPoint[]) =>
  points.map(({ lat, lng }) => [lng, lat]);

export function buildShapeFeatures(
  circles: readonly SurfaceCircle[] = [],
  polylines: readonly SurfacePolyline[] = [],
): FeatureCollection {
  const circleFeatures = circles.map(
    ({
      center,
      radiusMeters,
      strokeColor,
      fillColor = 'transparent',
      isDashed = false,
    }): Feature => ({
      type: 'Feature',
      properties: { strokeColor, fillColor, isDashed },
      geometry: {
        type: 'Polygon',
        coordinates: [convertToPositions(getCircleRing(center, radiusMeters))],
      },
    }),
  );
  const lineFeatures = polylines.map(({ points, strokeColor, isDashed = false }): Feature => ({
    type: 'Feature',
    properties: { strokeColor, isDashed },
    geometry: { type: 'LineString', coordinates: convertToPositions(points) },
  }));
  return { type: 'FeatureCollection', features: [...circleFeatures, ...lineFeatures] };
}
