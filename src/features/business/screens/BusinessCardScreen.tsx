import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { QueryFallback, Screen, ScreenHeader, StateView } from '@/components/ui';
import { hasErrorCode } from '@/core/network';
import type { StackRoutes } from '@/core/routes';

import { BusinessCardContent } from '../components/card/BusinessCardContent';
import { BusinessCardSkeleton } from '../components/card/BusinessCardSkeleton';
import { useBusiness } from '../hooks/useBusiness';

export function BusinessCardScreen({ route }: StaticScreenProps<StackRoutes['BusinessCard']>) {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useNavigation();
  const query = useBusiness(route.params.businessId);
  const isGone = hasErrorCode(query.error, 'not_found');

  if (query.data && !isGone) return <BusinessCardContent business={query.data} query={query} />;
  if (query.isLoading) return <BusinessCardSkeleton />;
  return (
    <Screen>
      <ScreenHeader title={t('card.title')} />
      {isGone ? (
        <StateView
          icon={Store}
          title={t('card.goneTitle')}
          message={t('card.goneMessage')}
          action={{ label: t('common:goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
