import { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../session';
import { hasErrorCode } from './RequestError';
import { shareUnchangedData } from './structuralSharing';

const STALE_TIME_MS = 15_000;
const UNUSED_QUERY_LIFETIME_MS = 30 * 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: UNUSED_QUERY_LIFETIME_MS,
      structuralSharing: shareUnchangedData,
      // A timeout is not retried, so that the user sees Retry after 10 s.
      retry: (failureCount, error) =>
        failureCount < 1 && hasErrorCode(error, 'network_unreachable'),
    },
    // A write fails at once when offline, instead of running unannounced on reconnection.
    mutations: { networkMode: 'always' },
  },
});

// Responses depend on the viewer: a guest's data is refreshed, and a member's data is dropped.
useSessionStore.subscribe((session, previous) => {
  if (previous.status === 'restoring') return;
  if (session.credentials?.userId === previous.credentials?.userId) return;
  if (!previous.credentials) {
    void queryClient.invalidateQueries();
    return;
  }
  for (const query of queryClient.getQueryCache().getAll()) {
    query.reset();
    // A reset restores `initialData`, which may have come from a private response.
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
  // Deferred until React has disabled the members-only queries.
  setTimeout(() => void queryClient.refetchQueries({ type: 'active' }));
});
