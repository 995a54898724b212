import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  OfflineNotice,
  QueryFallback,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  StateView,
} from '@/components/ui';
import { hasErrorCode } from '@/core/network';
import type { StackRoutes } from '@/core/routes';
import { radii, spacing } from '@/core/theme';
import { postQuery } from '@/services/posts';

import { PostDetailContent } from '../components/PostDetailContent';

const REFETCH_INTERVAL_MS = 60_000;

export function PostDetailScreen({ route }: StaticScreenProps<StackRoutes['PostDetail']>) {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...postQuery(route.params.postId),
    refetchInterval: isFocused && REFETCH_INTERVAL_MS,
  });
  const isUnavailable = hasErrorCode(query.error, 'not_found');

  if (query.data && !isUnavailable) {
    return (
      <PostDetailContent
        key={query.data.id}
        post={query.data}
        offlineNotice={<OfflineNotice query={query} />}
      />
    );
  }
  return (
    <Screen background="surface">
      <ScreenHeader title={t('detailTitle')} />
      {isUnavailable ? (
        <StateView
          icon={MapPinOff}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{
            label: t('unavailable.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<PostDetailSkeleton />} />
      )}
    </Screen>
  );
}

function PostDetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={190} borderRadius={radii.card} />
      <SkeletonBlock width={110} height={30} borderRadius={radii.full} />
      <SkeletonBlock height={22} />
      <SkeletonBlock width="70%" height={22} />
      <SkeletonBlock width="40%" height={40} borderRadius={radii.field} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, padding: spacing.lg } });
