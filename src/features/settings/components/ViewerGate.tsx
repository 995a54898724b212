import type { ReactNode } from 'react';

import { QueryFallback, RowGroupsSkeleton } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { GuestPrompt, useViewerQuery } from '@/features/auth';
import type { Me } from '@/services/me';

interface ViewerGateProps {
  skeleton?: ReactNode;
  children: (viewer: Me) => ReactNode;
}

/** Renders `children` with the account, or else the guest, loading, offline or error state. */
export function ViewerGate({ skeleton = <RowGroupsSkeleton />, children }: ViewerGateProps) {
  const isGuest = useSessionUserId() === null;
  const query = useViewerQuery();
  if (isGuest) return <GuestPrompt />;
  if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
