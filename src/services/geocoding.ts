import { queryOptions } from '@tanstack/react-query';

import type { GeoPoint } from '@/core/geo';
import { apiClient } from '@/core/network';

import type { ApiSchemas } from './types';

export type Place = ApiSchemas['Place'];

export const MAX_PLACE_QUERY_LENGTH = 200;

/** Of equally good matches, the one nearest to `origin` comes first. */
export function getPlaceSearchOptions(text: string, origin: GeoPoint | null) {
  const params = { q: text, ...origin };
  return queryOptions({
    queryKey: ['geocode', params],
    queryFn: async ({ signal }) => {
      const response = await apiClient.get<ApiSchemas['PlacePage']>('/geocode', { params, signal });
      return response.data.results;
    },
  });
}
