import type { ApiSchemas } from '@/services/types';

type Post = ApiSchemas['Post'];

const GROUP_LIMITS_METERS = [250, 500, 1000, 2000, 5000];

export type NearbyRow =
  { type: 'heading'; key: string; limitMeters: number } | { type: 'post'; key: string; post: Post };

/** Inserts a heading before each distance group of `posts`, which are sorted by distance. */
export function groupPostsByDistance(posts: readonly Post[], radiusMeters: number): NearbyRow[] {
  const rows: NearbyRow[] = [];
  let currentLimitMeters = 0;
  for (const post of posts) {
    const distanceMeters = post.distanceMeters ?? 0;
    const limitMeters = Math.min(
      radiusMeters,
      GROUP_LIMITS_METERS.find((limit) => distanceMeters <= limit) ?? Infinity,
    );
    if (limitMeters > currentLimitMeters) {
      rows.push({ type: 'heading', key: `within-${limitMeters}`, limitMeters });
      currentLimitMeters = limitMeters;
    }
    rows.push({ type: 'post', key: post.id, post });
  }
  return rows;
}
