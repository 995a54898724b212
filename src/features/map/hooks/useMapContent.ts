import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';

import type { GeoPoint } from '@/core/geo';
import { useNow } from '@/core/useNow';
import { useUnexpired } from '@/features/posts';
import {
  mapContentQuery,
  type AreaSearch,
  type HeatSpot,
  type MapContent,
  type MapMarker,
} from '@/services/map';

import { getRequestBounds, isStreetZoom, type Viewport } from '../layout/viewport';
import { useAreaSearch } from './useAreaSearch';

/** A heat spot has no expiry time, and after a day its balloons have all expired. */
const MAX_HEAT_SPOT_AGE_MS = millisecondsInDay;
const NO_MARKERS: MapMarker[] = [];
const NO_HEAT_SPOTS: HeatSpot[] = [];

interface AreaContent {
  /** Covers the whole radius whatever the camera shows, so it is what an offline map draws. */
  query: UseQueryResult<MapContent>;
  /** Undefined until the count for this search is known. */
  postCount: number | undefined;
}

function useAreaContent(search: AreaSearch): AreaContent {
  const hasLayers = search.layers.length > 0;
  const query = useQuery({
    ...mapContentQuery(search),
    enabled: useIsFocused() && hasLayers,
    placeholderData: keepPreviousData,
  });
  const markers = query.data?.markers ?? NO_MARKERS;
  const expiredCount = markers.length - useUnexpired(markers).length;
  if (!hasLayers) return { query, postCount: 0 };
  return {
    query,
    postCount:
      query.data && !query.isPlaceholderData ? query.data.totalCount - expiredCount : undefined,
  };
}

export function useAreaPostCount(center: GeoPoint, radiusKm: number): number | undefined {
  return useAreaContent(useAreaSearch(center, radiusKm)).postCount;
}

/** The markers and heat spots to draw. A second request adds detail where the camera needs it. */
export function useMapContent(
  search: AreaSearch,
  viewport: Viewport,
): AreaContent & Pick<MapContent, 'markers' | 'heatSpots'> {
  const { query, postCount } = useAreaContent(search);
  const { layers } = search;
  const needsDetail =
    layers.length > 0 &&
    !!query.data &&
    (query.data.isTruncated || (query.data.heatSpots.length > 0 && isStreetZoom(viewport)));
  const detailQuery = useQuery({
    ...mapContentQuery(search, needsDetail ? getRequestBounds(viewport) : undefined),
    enabled: useIsFocused() && needsDetail,
    placeholderData: keepPreviousData,
  });
  const hasDetail =
    needsDetail && detailQuery.data && !(detailQuery.isPaused && detailQuery.isPlaceholderData);
  const { data, dataUpdatedAt, isPlaceholderData } = hasDetail ? detailQuery : query;

  // While the previous search's data stands in, a hidden layer must still leave at once.
  const unexpiredMarkers = useUnexpired(data?.markers ?? NO_MARKERS);
  const markers = useMemo(
    () => unexpiredMarkers.filter(({ layer }) => layers.includes(layer)),
    [unexpiredMarkers, layers],
  );

  const now = useNow();
  const showsHeatSpots =
    layers.length > 0 && (isPlaceholderData || now - dataUpdatedAt < MAX_HEAT_SPOT_AGE_MS);
  return {
    query,
    postCount,
    markers,
    heatSpots: data && showsHeatSpots ? data.heatSpots : NO_HEAT_SPOTS,
  };
}
