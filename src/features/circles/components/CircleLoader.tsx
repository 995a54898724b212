import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, RowGroupsSkeleton, Screen, ScreenHeader, StateView } from '@/components/ui';
import { hasErrorCode } from '@/core/network';
import { useSessionUserId } from '@/core/session';
import { GuestPrompt } from '@/features/auth';
import { circleQuery, circlesQuery, type Circle } from '@/services/circles';

import { evictCircle } from '../circleCache';
import { ZONE_PREVIEW_HEIGHT } from './ZonePreview';

interface CircleLoaderProps {
  circleId: string;
  children: (circle: Circle) => ReactNode;
}

/** The root of a circle's screens. It shows the guest, loading, failed and unavailable states. */
export function CircleLoader({ circleId, children }: CircleLoaderProps) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isGuest = useSessionUserId() === null;
  const query = useQuery({
    ...circleQuery(circleId),
    enabled: !isGuest,
    // The viewer may have been removed since the list was fetched.
    staleTime: 0,
    initialData: () =>
      queryClient.getQueryData(circlesQuery.queryKey)?.find((circle) => circle.id === circleId),
  });
  const isUnavailable = hasErrorCode(query.error, 'not_found');

  // Evicting a query that is still observed would fetch it again, so it waits for the unmount.
  useEffect(
    () => (isUnavailable ? () => evictCircle(circleId) : undefined),
    [isUnavailable, circleId],
  );

  if (query.data && !isUnavailable && !isGuest) return <Screen>{children(query.data)}</Screen>;
  return (
    <Screen>
      <ScreenHeader title={t('circle')} />
      {isGuest && <GuestPrompt icon={Lock} title={t('guest.title')} message={t('guest.message')} />}
      {!isGuest && !isUnavailable && (
        <QueryFallback
          query={query}
          skeleton={<RowGroupsSkeleton bannerHeight={ZONE_PREVIEW_HEIGHT} />}
        />
      )}
      {!isGuest && isUnavailable && (
        <StateView
          icon={Lock}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{
            label: t('unavailable.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Circles' }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
