import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/core/network';

import type { ApiSchemas } from './types';

export type MapMarker = ApiSchemas['MapMarker'];
export type HeatSpot = ApiSchemas['HeatSpot'];
export type MapContent = ApiSchemas['PostMap'];
export type PostLayer = MapMarker['layer'];

export interface AreaSearch {
  lat: number;
  lng: number;
  radiusKm: number;
  layers: readonly PostLayer[];
  eventsFrom?: string;
  eventsUntil?: string;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];

const NEARBY_PAGE_SIZE = 30;

// The socket delivers `area:changed` at most once, so an open screen also polls.
const AREA_REFETCH_INTERVAL_MS = 60_000;

function buildAreaParams({ layers, ...search }: AreaSearch) {
  return { ...search, layers: layers.join(',') };
}

/** With `bbox`, markers are limited to it, and at street zoom its heat spots open into markers. */
export function mapContentQuery(search: AreaSearch, bbox?: BoundingBox) {
  const params = { ...buildAreaParams(search), bbox: bbox?.join(',') };
  return queryOptions({
    queryKey: ['posts', 'map', params],
    queryFn: async ({ signal }) =>
      (await apiClient.get<MapContent>('/map', { params, signal })).data,
    refetchInterval: AREA_REFETCH_INTERVAL_MS,
  });
}

export function nearbyPostsQuery(search: AreaSearch) {
  const params = { ...buildAreaParams(search), limit: NEARBY_PAGE_SIZE };
  return infiniteQueryOptions({
    queryKey: ['posts', 'nearby', params],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (
        await apiClient.get<ApiSchemas['PostPage']>('/posts', {
          params: { ...params, cursor },
          signal,
        })
      ).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    refetchInterval: AREA_REFETCH_INTERVAL_MS,
  });
}
