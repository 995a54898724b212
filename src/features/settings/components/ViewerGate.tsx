import type { ReactNode } from 'react';

import { ListSkeleton, QueryFallback } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { GuestPrompt, useViewerQuery } from '@/features/auth';
import type { Me } from '@/services/me';

/** Renders `children` with the account, or else the guest, loading, offline or error state. */
export function ViewerGate({ children }: { children: (viewer: Me) => ReactNode }) {
  const isGuest = useSessionUserId() === null;
  const query = useViewerQuery();
  if (isGuest) return <GuestPrompt />;
  if (!query.data) return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />;
  return children(query.data);
}
