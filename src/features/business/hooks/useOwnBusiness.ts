import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSessionUserId } from '@/core/session';
import { useNow } from '@/core/useNow';
import { hasPro, ownBusinessQuery, type Business } from '@/services/businesses';

interface OwnBusiness {
  /** Null for a guest, for a member with no business, and until `query` has data. */
  business: Business | null;
  isPro: boolean;
  query: UseQueryResult<Business | null>;
}

export function useOwnBusiness(): OwnBusiness {
  const isMember = !!useSessionUserId();
  const now = useNow();
  const query = useQuery({ ...ownBusinessQuery, enabled: isMember });
  const business = (isMember && query.data) || null;
  return { business, isPro: hasPro(business, now), query };
}
