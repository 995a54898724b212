import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { businessQuery, type Business } from '@/services/businesses';

// The lower bound covers a device clock that runs ahead of the server's.
const MIN_REFETCH_DELAY_MS = 10_000;
const MAX_REFETCH_DELAY_MS = 3_600_000;

/** Refetches when the business opens or closes, because the server computes that status. */
export function useBusiness(businessId: string): UseQueryResult<Business> {
  return useQuery({
    ...businessQuery(businessId),
    refetchInterval: ({ state }) => {
      const changesAt = state.data?.openStatus?.changesAt;
      if (!changesAt) return false;
      const delayMs = Date.parse(changesAt) - state.dataUpdatedAt;
      return Math.min(Math.max(delayMs, MIN_REFETCH_DELAY_MS), MAX_REFETCH_DELAY_MS);
    },
  });
}
