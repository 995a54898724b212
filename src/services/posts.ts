import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { GeoPoint } from '@/core/geo';
import { apiClient } from '@/core/network';

import { findCachedPost } from './postCache';
import type { ApiSchemas } from './types';

type Post = ApiSchemas['Post'];
type Sighting = ApiSchemas['Sighting'];

const MAX_PAGE_SIZE = 100;

export type AlertVote = ApiSchemas['VoteRequest']['vote'];
export type RsvpState = ApiSchemas['RsvpRequest']['state'];

export function postQuery(postId: string) {
  return queryOptions({
    queryKey: ['posts', 'detail', postId],
    queryFn: async ({ signal }) => (await apiClient.get<Post>(`/posts/${postId}`, { signal })).data,
    // A post from a list opens at once, and offline too.
    initialData: () => findCachedPost(postId)?.post,
    initialDataUpdatedAt: () => findCachedPost(postId)?.updatedAt,
    staleTime: 0,
  });
}

function createPostListQuery(url: string) {
  return infiniteQueryOptions({
    queryKey: ['posts', 'list', url],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await apiClient.get<ApiSchemas['PostPage']>(url, { params: { cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export const myPostsQuery = () => createPostListQuery('/me/posts');

export const businessPostsQuery = (businessId: string) =>
  createPostListQuery(`/businesses/${businessId}/posts`);

export const circlePostsQuery = (circleId: string) =>
  createPostListQuery(`/circles/${circleId}/posts`);

async function fetchAllSightings(postId: string, signal: AbortSignal): Promise<Sighting[]> {
  const sightings: Sighting[] = [];
  let cursor: string | null = null;
  do {
    const { data }: { data: ApiSchemas['SightingPage'] } = await apiClient.get(
      `/posts/${postId}/sightings`,
      { params: { cursor, limit: MAX_PAGE_SIZE }, signal },
    );
    sightings.push(...data.results);
    cursor = data.nextCursor;
  } while (cursor);
  return sightings;
}

export function sightingsQuery(postId: string) {
  return queryOptions({
    queryKey: ['posts', 'sightings', postId],
    queryFn: ({ signal }) => fetchAllSightings(postId, signal),
    staleTime: 0,
  });
}

async function sendPostAction(postId: string, action: string, body?: object): Promise<Post> {
  return (await apiClient.post<Post>(`/posts/${postId}/${action}`, body)).data;
}

async function undoPostAction(postId: string, action: string): Promise<Post> {
  return (await apiClient.delete<Post>(`/posts/${postId}/${action}`)).data;
}

export function setPostHeart(postId: string, hasHeart: boolean): Promise<Post> {
  return hasHeart ? sendPostAction(postId, 'heart') : undoPostAction(postId, 'heart');
}

export function setAlertVote(postId: string, vote: AlertVote | null): Promise<Post> {
  return vote ? sendPostAction(postId, 'vote', { vote }) : undoPostAction(postId, 'vote');
}

export function setRsvp(postId: string, state: RsvpState | null): Promise<Post> {
  return state ? sendPostAction(postId, 'rsvp', { state }) : undoPostAction(postId, 'rsvp');
}

export function addSighting(postId: string, { lat, lng }: GeoPoint): Promise<Post> {
  return sendPostAction(postId, 'vote', { vote: 'seen', lat, lng });
}

export async function removeSighting(postId: string, sightingId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}/sightings/${sightingId}`);
}

export const resolveAlert = (postId: string) => sendPostAction(postId, 'resolve');

export const renewAlert = (postId: string) => sendPostAction(postId, 'renew');

export const endEventSeries = (postId: string) => sendPostAction(postId, 'end-series');

export async function duplicatePost(postId: string, idempotencyKey: string): Promise<Post> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await apiClient.post<Post>(`/posts/${postId}/duplicate`, undefined, { headers })).data;
}

export async function deletePost(postId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}`);
}

export async function recordPhotoView(photoId: string): Promise<void> {
  await apiClient.post(`/photos/${photoId}/view`);
}
