import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/core/network';

import type { ApiSchemas } from './types';

export type ThreadDetail = ApiSchemas['ThreadDetail'];
export type ThreadMessage = ApiSchemas['ThreadMessage'];
export type DirectThread = ApiSchemas['DirectThread'];
export type RequestAnswer = 'accept' | 'decline';

// Frames arrive at most once, so an open thread also checks for itself.
const THREAD_POLL_INTERVAL_MS = 30_000;

/** Prefix of the queries behind the Messages tab and its badge. */
export const DIRECT_THREADS_KEY = ['threads', 'direct'];

export const getThreadQuery = (threadId: string) =>
  queryOptions({
    queryKey: ['threads', threadId, 'detail'],
    queryFn: async ({ signal }) =>
      (await apiClient.get<ThreadDetail>(`/threads/${threadId}`, { signal })).data,
  });

/** Pages run from the newest message to the oldest. */
export const getMessagesQuery = (threadId: string) =>
  infiniteQueryOptions({
    queryKey: ['threads', threadId, 'messages'],
    queryFn: async ({ pageParam, signal }) =>
      (
        await apiClient.get<ApiSchemas['ThreadMessagePage']>(`/threads/${threadId}/messages`, {
          params: { cursor: pageParam },
          signal,
        })
      ).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // A refetch requests every loaded page, so this keeps the request rate constant.
    refetchInterval: (query) => THREAD_POLL_INTERVAL_MS * (query.state.data?.pages.length ?? 1),
  });

export const directThreadsQuery = infiniteQueryOptions({
  queryKey: [...DIRECT_THREADS_KEY, 'list'],
  queryFn: async ({ pageParam, signal }) =>
    (
      await apiClient.get<ApiSchemas['DirectThreadPage']>('/threads', {
        params: { cursor: pageParam },
        signal,
      })
    ).data,
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
});

export const unreadMessageCountQuery = queryOptions({
  queryKey: [...DIRECT_THREADS_KEY, 'unreadCount'],
  queryFn: async ({ signal }) =>
    (await apiClient.get<ApiSchemas['UnreadCount']>('/threads/unread-count', { signal })).data
      .unreadCount,
});

export async function openDirectThread(userId: string): Promise<ThreadDetail> {
  return (await apiClient.post<ThreadDetail>('/threads', { userId })).data;
}

export async function answerThreadRequest(
  threadId: string,
  answer: RequestAnswer,
): Promise<ThreadDetail> {
  return (await apiClient.post<ThreadDetail>(`/threads/${threadId}/${answer}`)).data;
}

export async function markThreadRead(threadId: string, sequence: number): Promise<void> {
  await apiClient.post(`/threads/${threadId}/read`, { sequence });
}
