import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { GuestPrompt } from '@/features/auth';

import { useOwnBusiness } from '../hooks/useOwnBusiness';

interface OwnBusinessGateProps {
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders `children` for a member, once it is known whether they have a business. */
export function OwnBusinessGate({ skeleton, children }: OwnBusinessGateProps) {
  const { t } = useTranslation('business');
  const userId = useSessionUserId();
  const { query } = useOwnBusiness();
  if (!userId) {
    return <GuestPrompt icon={Store} title={t('guest.title')} message={t('guest.message')} />;
  }
  return query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children;
}
