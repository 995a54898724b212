import {
  onlineManager,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters, type BillingService, type BillingStatus } from '@/platform';
import { ownBusinessQuery } from '@/services/businesses';

const STATUS_QUERY_KEY = ['billing', 'status'];

type BillingAction = 'purchase' | 'restore';

export type BillingOutcome =
  | Awaited<ReturnType<BillingService['purchase']>>
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';

export interface Billing {
  statusQuery: UseQueryResult<BillingStatus>;
  pendingAction: BillingAction | null;
  /** The result of the latest purchase or restore. */
  outcome: BillingOutcome | undefined;
  runAction: (action: BillingAction) => void;
}

async function runStoreAction(
  service: BillingService,
  action: BillingAction,
): Promise<BillingOutcome> {
  if (action === 'purchase') return service.purchase().catch(() => 'failed');
  return service.restore().then(
    ({ state }) => (state === 'active' || state === 'cancelled' ? 'restored' : 'nothingToRestore'),
    () => 'restoreFailed',
  );
}

/** Returns null if the entry point passes no billing adapter. */
export function useBilling(): Billing | null {
  const { billing: service } = useAdapters();
  const queryClient = useQueryClient();
  const statusQuery = useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: service ? () => service.getStatus() : skipToken,
    staleTime: 0,
  });
  const { mutate, data, variables, isPending } = useMutation({
    mutationFn: async (action: BillingAction) => service && runStoreAction(service, action),
    // Awaited, so that the outcome and the new state appear together. Offline, it would never end.
    onSettled: async () => {
      if (!onlineManager.isOnline()) return;
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY }),
        queryClient.invalidateQueries(ownBusinessQuery),
      ]);
    },
  });
  if (!service) return null;
  return {
    statusQuery,
    pendingAction: isPending ? variables : null,
    outcome: data,
    runAction: mutate,
  };
}
