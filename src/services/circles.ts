import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/core/network';

import type { ApiSchemas } from './types';

export type Circle = ApiSchemas['Circle'];
export type CircleMember = ApiSchemas['CircleMember'];

const MAX_PAGE_SIZE = 100;

async function fetchAllCircles(signal: AbortSignal): Promise<Circle[]> {
  const circles: Circle[] = [];
  let cursor: string | null = null;
  do {
    const { data: page }: { data: ApiSchemas['CirclePage'] } = await apiClient.get('/circles', {
      params: { cursor, limit: MAX_PAGE_SIZE },
      signal,
    });
    circles.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return circles;
}

/** Every circle that the viewer belongs to. Disable it for a guest. */
export const circlesQuery = queryOptions({
  queryKey: ['circles', 'list'],
  queryFn: ({ signal }) => fetchAllCircles(signal),
});

export function circleQuery(circleId: string) {
  return queryOptions({
    queryKey: ['circles', 'detail', circleId],
    queryFn: async ({ signal }) =>
      (await apiClient.get<Circle>(`/circles/${circleId}`, { signal })).data,
  });
}

export function circleMembersQuery(circleId: string) {
  return infiniteQueryOptions({
    queryKey: ['circles', 'detail', circleId, 'members'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (
        await apiClient.get<ApiSchemas['CircleMemberPage']>(`/circles/${circleId}/members`, {
          params: { cursor, limit: MAX_PAGE_SIZE },
          signal,
        })
      ).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export async function createCircle(values: ApiSchemas['CreateCircleRequest']): Promise<Circle> {
  return (await apiClient.post<Circle>('/circles', values)).data;
}

export async function updateCircle(
  circleId: string,
  changes: ApiSchemas['UpdateCircleRequest'],
): Promise<Circle> {
  return (await apiClient.patch<Circle>(`/circles/${circleId}`, changes)).data;
}

export async function deleteCircle(circleId: string): Promise<void> {
  await apiClient.delete(`/circles/${circleId}`);
}

export async function joinCircle(inviteCode: string): Promise<Circle> {
  return (await apiClient.post<Circle>('/circles/join', { inviteCode })).data;
}

export async function leaveCircle(circleId: string): Promise<void> {
  await apiClient.post(`/circles/${circleId}/leave`);
}

export async function replaceInviteCode(circleId: string, inviteCode: string): Promise<Circle> {
  return (await apiClient.put<Circle>(`/circles/${circleId}/invite-code`, { inviteCode })).data;
}

export async function transferCircle(circleId: string, userId: string): Promise<Circle> {
  return (await apiClient.post<Circle>(`/circles/${circleId}/transfer`, { userId })).data;
}

export async function removeCircleMember(circleId: string, userId: string): Promise<void> {
  await apiClient.delete(`/circles/${circleId}/members/${userId}`);
}
