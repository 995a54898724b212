import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceMeters, type GeoPoint } from '@/core/geo';
import {
  MIN_CAMERA_ZOOM,
  useAdapters,
  type MapSurfaceHandle,
  type SurfaceCamera,
} from '@/platform';

import type { ChosenPlace } from '../stores/areaStore';
import { usePositionReader } from './usePositionReader';
import { useViewerArea } from './useViewerArea';

const STREET_ZOOM = 16;
const WORLD_CAMERA: SurfaceCamera = { center: { lat: 30, lng: 0 }, zoom: MIN_CAMERA_ZOOM };
/** A map reports its camera with rounding errors, which must not count as moving the pin. */
const SAME_POINT_TOLERANCE_METERS = 2;

export function usePointPicker(initialPoint: GeoPoint | null | undefined) {
  const { t } = useTranslation('location');
  const { toast } = useAdapters();
  const { center, position } = useViewerArea();
  const readPosition = usePositionReader();
  const mapRef = useRef<MapSurfaceHandle>(null);
  const [initialCamera] = useState(() => {
    const point = initialPoint ?? center;
    return point ? { center: point, zoom: STREET_ZOOM } : WORLD_CAMERA;
  });
  const [selection, setSelection] = useState<ChosenPlace>({
    point: initialCamera.center,
    name: null,
  });
  const [isMoving, setIsMoving] = useState(false);

  const handleCameraIdle = (camera: SurfaceCamera): void => {
    setIsMoving(false);
    setSelection((current) =>
      getDistanceMeters(current.point, camera.center) < SAME_POINT_TOLERANCE_METERS
        ? current
        : { point: camera.center, name: null },
    );
  };

  const moveToPlace = (place: ChosenPlace): void => {
    setSelection(place);
    mapRef.current?.moveCamera({ center: place.point, zoom: STREET_ZOOM });
  };

  const moveToPosition = async (): Promise<void> => {
    const reading = await readPosition();
    if (reading) moveToPlace({ point: reading.point, name: null });
    else toast.show({ tone: 'warning', title: t('picker.noPosition') });
  };

  return {
    selection,
    isMoving,
    moveToPlace,
    moveToPosition,
    mapProps: {
      ref: mapRef,
      initialCamera,
      ownPosition: position,
      onCameraMoveStart: () => setIsMoving(true),
      onCameraIdle: handleCameraIdle,
      onPress: (point: GeoPoint) => mapRef.current?.moveCamera({ center: point }),
    },
  };
}
