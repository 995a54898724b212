import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n';

import { ListSkeleton } from './Skeleton';
import { StateView } from './StateView';

interface QueryFallbackProps {
  query: { error: unknown; isPaused: boolean; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data: loading, offline, or failed with Retry. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  const retryAction = { label: t('retry'), onPress: () => void query.refetch() };
  if (query.isPaused) {
    return (
      <StateView
        icon={WifiOff}
        title={t('offline.title')}
        message={t('offline.message')}
        action={retryAction}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <StateView
        icon={CloudAlert}
        title={t('loadFailed')}
        message={describeError(query.error)}
        action={retryAction}
      />
    );
  }
  return skeleton;
}
