import { queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/core/network';

import type { ApiSchemas } from './types';

const CONFIG_STALE_TIME_MS = 10 * 60_000;

export const configQuery = queryOptions({
  queryKey: ['config'],
  queryFn: async ({ signal }) =>
    (await apiClient.get<ApiSchemas['ClientConfig']>('/config', { signal })).data,
  staleTime: CONFIG_STALE_TIME_MS,
});
