import type { GeoPoint } from '@/core/geo';
import { useNow } from '@/core/useNow';
import type { AreaSearch } from '@/services/map';

import { getEventTimeRange } from '../eventTimeRange';
import { usePostFilterStore } from '../stores/filterStore';

/** Combines an area with the viewer's layer and time filters. */
export function useAreaSearch({ lat, lng }: GeoPoint, radiusKm: number): AreaSearch {
  const { layers, timeFilter } = usePostFilterStore();
  const now = useNow();
  return { lat, lng, radiusKm, layers, ...getEventTimeRange(timeFilter, now) };
}
