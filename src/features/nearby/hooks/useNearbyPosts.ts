import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { GeoPoint } from '@/core/geo';
import { useAreaUpdates } from '@/features/chat';
import { METERS_PER_KILOMETER, useAreaSearch } from '@/features/map';
import { useUnexpired } from '@/features/posts';
import { nearbyPostsQuery } from '@/services/map';

import { groupPostsByDistance, type NearbyRow } from '../distanceGroups';

interface NearbyPosts {
  query: UseInfiniteQueryResult;
  /** Undefined while there is nothing to show for this search. */
  rows: NearbyRow[] | undefined;
}

export function useNearbyPosts(center: GeoPoint, radiusKm: number): NearbyPosts {
  const search = useAreaSearch(center, radiusKm);
  const { layers } = search;
  const query = useInfiniteQuery({
    ...nearbyPostsQuery(search),
    enabled: useIsFocused() && layers.length > 0,
    placeholderData: keepPreviousData,
  });
  useAreaUpdates(center, radiusKm);

  const { data, isPlaceholderData } = query;
  const radiusMeters = radiusKm * METERS_PER_KILOMETER;
  // The previous search's posts stand in while this one loads, or while the device is offline.
  const posts = useMemo(
    () =>
      (data?.pages.flatMap((page) => page.results) ?? []).filter(
        (post) =>
          layers.includes(post.layer) &&
          (!isPlaceholderData || (post.distanceMeters ?? 0) <= radiusMeters),
      ),
    [data, isPlaceholderData, layers, radiusMeters],
  );
  const unexpiredPosts = useUnexpired(posts);
  const rows = useMemo(
    () => groupPostsByDistance(unexpiredPosts, radiusMeters),
    [unexpiredPosts, radiusMeters],
  );

  const isResultKnown = layers.length === 0 || rows.length > 0 || (data && !isPlaceholderData);
  return { query, rows: isResultKnown ? rows : undefined };
}
