import { queryClient } from '@/core/network';
import { circleQuery, circlesQuery, type Circle } from '@/services/circles';
import { invalidatePosts } from '@/services/postCache';
import { circlePostsQuery } from '@/services/posts';

export function cacheCircle(circle: Circle): void {
  queryClient.setQueryData(circleQuery(circle.id).queryKey, circle);
  void queryClient.invalidateQueries({ queryKey: ['circles'] });
  void invalidatePosts();
}

/** Drops what the device holds of a circle that the viewer no longer belongs to. */
export function evictCircle(circleId: string): void {
  queryClient.setQueryData(circlesQuery.queryKey, (circles) =>
    circles?.filter((circle) => circle.id !== circleId),
  );
  queryClient.removeQueries({ queryKey: circleQuery(circleId).queryKey });
  queryClient.removeQueries({ queryKey: circlePostsQuery(circleId).queryKey });
  void invalidatePosts();
}
