import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { getDistanceMeters, type GeoPoint } from '@/core/geo';
import {
  getCameraForPoints,
  getZoomForSpan,
  MAX_CAMERA_ZOOM,
  type MapSurfaceHandle,
  type SurfaceCamera,
} from '@/platform';

import { METERS_PER_KILOMETER } from '../radius';

/** The map opens one radius wide, within these limits, which is close enough to read labels. */
const MIN_HOME_SPAN_METERS = 1100;
const MAX_HOME_SPAN_METERS = 4000;
const FULL_CIRCLE_SPAN_RADII = 2.15;

const STREET_LEVEL_SPAN_METERS = 280;
const MIN_ZOOM_IN_LEVELS = 1;

interface PostMapCameraOptions {
  center: GeoPoint;
  radiusKm: number;
  focusPoint: GeoPoint | undefined;
  viewWidth: number;
}

interface MapCameraControl {
  surfaceRef: RefObject<MapSurfaceHandle | null>;
  /** The camera when it last stopped. */
  camera: SurfaceCamera;
  setCamera(camera: SurfaceCamera): void;
  showHome(): void;
  /** Zooms in as far as `points` still fit, or to street level without them. */
  zoomInOn(point: GeoPoint, points?: GeoPoint[]): void;
}

export function useMapCamera({
  center,
  radiusKm,
  focusPoint,
  viewWidth,
}: PostMapCameraOptions): MapCameraControl {
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const buildCamera = (point: GeoPoint, spanMeters: number): SurfaceCamera => ({
    center: point,
    zoom: getZoomForSpan(point, spanMeters, viewWidth),
  });
  const radiusMeters = radiusKm * METERS_PER_KILOMETER;
  const homeCamera = buildCamera(
    center,
    Math.max(MIN_HOME_SPAN_METERS, Math.min(MAX_HOME_SPAN_METERS, radiusMeters)),
  );
  const [camera, setCamera] = useState(
    focusPoint ? buildCamera(focusPoint, STREET_LEVEL_SPAN_METERS) : homeCamera,
  );

  const showHome = () => surfaceRef.current?.moveCamera(homeCamera);
  const shownAreaRef = useRef({ center, radiusKm });
  const showChangedArea = useEffectEvent(() => {
    const shownArea = shownAreaRef.current;
    shownAreaRef.current = { center, radiusKm };
    if (getDistanceMeters(shownArea.center, center) > 0) showHome();
    else if (shownArea.radiusKm !== radiusKm) {
      surfaceRef.current?.moveCamera(buildCamera(center, radiusMeters * FULL_CIRCLE_SPAN_RADII));
    }
  });
  useEffect(() => showChangedArea(), [center.lat, center.lng, radiusKm]);

  const showFocusPoint = useEffectEvent((point: GeoPoint) =>
    surfaceRef.current?.moveCamera(buildCamera(point, STREET_LEVEL_SPAN_METERS)),
  );
  useEffect(() => {
    if (focusPoint) showFocusPoint(focusPoint);
  }, [focusPoint]);

  return {
    surfaceRef,
    camera,
    setCamera,
    showHome,
    zoomInOn: (point, points) => {
      const fitSize = { width: viewWidth / 2, height: viewWidth / 2 };
      const fitZoom = points
        ? getCameraForPoints(point, points, fitSize, MAX_CAMERA_ZOOM).zoom
        : buildCamera(point, STREET_LEVEL_SPAN_METERS).zoom;
      const zoom = Math.min(MAX_CAMERA_ZOOM, Math.max(fitZoom, camera.zoom + MIN_ZOOM_IN_LEVELS));
      surfaceRef.current?.moveCamera({ center: point, zoom });
    },
  };
}
