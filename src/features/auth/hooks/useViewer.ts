import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSessionUserId } from '@/core/session';
import { meQuery, type Me } from '@/services/me';

export function useViewerQuery(): UseQueryResult<Me> {
  return useQuery({ ...meQuery, enabled: useSessionUserId() !== null });
}

/**
 * Returns the signed-in account, or null for a guest and until the account has loaded.
 * `useSessionUserId` tells those two apart.
 */
export function useViewer(): Me | null {
  const userId = useSessionUserId();
  const { data } = useViewerQuery();
  return data?.id === userId ? data : null;
}
