import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';

import { getDistanceMeters, type GeoPoint } from '@/core/geo';

import type { SurfaceCircle, SurfacePolyline } from '../map';
import { getCircleRing } from '../mapGeometry';
import { convertToLatLng } from './mapCoordinates';

const CIRCLE_STROKE_WIDTH = 1.5;
const LINE_STROKE_WIDTH = 2;
const DASH_LENGTH_POINTS = 6;
const DASHES_PER_PATH = 48;

/** Google measures dashes in pixels on Android, and in metres on iOS. */
function getDashPattern(points: readonly GeoPoint[]): number[] {
  const pathLengthMeters = points.reduce(
    (sum, point, index) => sum + getDistanceMeters(points[index - 1] ?? point, point),
    0,
  );
  const dashLength =
    Platform.OS === 'android'
      ? PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH_POINTS)
      : Math.max(1, pathLengthMeters / (2 * DASHES_PER_PATH));
  return [dashLength, dashLength];
}

export const NativePolyline = memo(function NativePolyline({
  points,
  strokeColor,
  isDashed,
}: Omit<SurfacePolyline, 'id'>) {
  return (
    <Polyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={strokeColor}
      strokeWidth={LINE_STROKE_WIDTH}
      lineCap="butt"
      lineDashPattern={isDashed ? getDashPattern(points) : undefined}
    />
  );
});

/** Google's circle cannot be dashed, so a polyline draws a dashed outline. */
export const NativeCircle = memo(function NativeCircle({
  center,
  radiusMeters,
  strokeColor,
  fillColor = 'transparent',
  isDashed,
}: Omit<SurfaceCircle, 'id'>) {
  return (
    <>
      <Circle
        center={convertToLatLng(center)}
        radius={radiusMeters}
        fillColor={fillColor}
        strokeColor={isDashed ? 'transparent' : strokeColor}
        strokeWidth={CIRCLE_STROKE_WIDTH}
      />
      {isDashed && (
        <NativePolyline
          points={getCircleRing(center, radiusMeters)}
          strokeColor={strokeColor}
          isDashed
        />
      )}
    </>
  );
});
