import type { GeoPoint } from '@/core/geo';

import { useAreaStore, type PositionStatus } from '../stores/areaStore';
import { useRadiusKm } from './useSearchRadius';

export interface ViewerArea {
  /** The centre of Map and Near you: the position, or else the last searched place. */
  center: GeoPoint | null;
  /** The latest reading of this run of the app. Approximate if `status` is `coarse`. */
  position: GeoPoint | null;
  status: PositionStatus;
  /** Set if `center` is a searched place. */
  placeName: string | null;
  radiusKm: number;
}

export function useViewerArea(): ViewerArea {
  const { status, position, positionCenter, lastPlace } = useAreaStore();
  const radiusKm = useRadiusKm();
  const place = positionCenter ? null : lastPlace;
  const center = positionCenter ?? place?.point ?? null;
  return { center, position, status, placeName: place?.name ?? null, radiusKm };
}
