import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/core/network';

import type { ApiSchemas } from './types';

type Post = ApiSchemas['Post'];
type PostPage = ApiSchemas['PostPage'];

/** The data of any query whose key starts with `posts`. Only some of them hold whole posts. */
type PostsQueryData =
  Post | PostPage | InfiniteData<PostPage> | ApiSchemas['PostMap'] | ApiSchemas['Sighting'][];

const POSTS_QUERY_FILTER = { queryKey: ['posts'] };

function listPosts(data: PostsQueryData): Post[] {
  if ('pages' in data) return data.pages.flatMap(listPosts);
  if ('results' in data) return data.results;
  return 'id' in data ? [data] : [];
}

/** Returns the most recently fetched copy of a post in any list, and when it was fetched. */
export function findCachedPost(postId: string): { post: Post; updatedAt: number } | undefined {
  return queryClient
    .getQueryCache()
    .findAll(POSTS_QUERY_FILTER)
    .flatMap(({ state }) =>
      (state.data ? listPosts(state.data as PostsQueryData) : [])
        .filter((post) => post.id === postId)
        .map((post) => ({ post, updatedAt: state.dataUpdatedAt })),
    )
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Replaces a post in every query that holds it. Each list keeps its own distance. */
export function replaceCachedPost(post: Post): void {
  const replacePost = (cached: Post): Post =>
    cached.id === post.id ? { ...post, distanceMeters: cached.distanceMeters } : cached;
  const replaceInPage = (page: PostPage): PostPage => ({
    ...page,
    results: page.results.map(replacePost),
  });

  for (const [queryKey, data] of queryClient.getQueriesData<PostsQueryData>(POSTS_QUERY_FILTER)) {
    if (!data || !listPosts(data).some((cached) => cached.id === post.id)) continue;
    if ('pages' in data)
      queryClient.setQueryData(queryKey, { ...data, pages: data.pages.map(replaceInPage) });
    else if ('results' in data) queryClient.setQueryData(queryKey, replaceInPage(data));
    else if ('id' in data) queryClient.setQueryData(queryKey, replacePost(data));
  }
}

export function invalidatePosts(): Promise<void> {
  return queryClient.invalidateQueries(POSTS_QUERY_FILTER);
}
