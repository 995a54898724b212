import { infiniteQueryOptions } from '@tanstack/react-query';

import { apiClient } from '@/core/network';

import type { ApiSchemas } from './types';

export type Block = ApiSchemas['Block'];

export interface ReportTarget {
  type: 'post' | 'message' | 'user' | 'business';
  id: string;
}

export interface BlockTarget extends ReportTarget {
  type: 'post' | 'message' | 'user';
}

const TARGET_PATHS = {
  post: '/posts',
  message: '/messages',
  user: '/users',
  business: '/businesses',
} as const;

export const blocksQuery = infiniteQueryOptions({
  queryKey: ['blocks'],
  queryFn: async ({ pageParam: cursor, signal }) =>
    (await apiClient.get<ApiSchemas['BlockPage']>('/me/blocks', { params: { cursor }, signal }))
      .data,
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
});

export async function sendReport({ type, id }: ReportTarget, reason: string): Promise<void> {
  await apiClient.post(`${TARGET_PATHS[type]}/${id}/report`, { reason });
}

export async function createBlock({ type, id }: BlockTarget): Promise<Block> {
  return (await apiClient.post<Block>(`${TARGET_PATHS[type]}/${id}/block`)).data;
}

export async function deleteBlock(blockId: string): Promise<void> {
  await apiClient.delete(`/me/blocks/${blockId}`);
}
