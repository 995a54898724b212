import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Notice, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii, spacing } from '@/core/theme';
import { PostCard, useUnexpired } from '@/features/posts';
import type { Business } from '@/services/businesses';
import { businessPostsQuery } from '@/services/posts';

const POST_SKELETON_HEIGHT = 96;

export function TodayPosts({ business }: { business: Business }) {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useNavigation();
  const query = useInfiniteQuery(businessPostsQuery(business.id));
  const { data } = query;
  const posts = useUnexpired(
    useMemo(() => data?.pages.flatMap((page) => page.results) ?? [], [data]),
  );
  const canPost = business.isOwner && !business.isHidden;
  const hasFailed = (!data && !query.isFetching) || query.isFetchNextPageError;
  return (
    <View style={styles.section}>
      <AppText variant="metaStrong" color="textMuted" role="heading">
        {t('card.postedToday')}
      </AppText>
      {query.isLoading && (
        <Skeleton>
          <SkeletonBlock height={POST_SKELETON_HEIGHT} borderRadius={radii.card} />
        </Skeleton>
      )}
      {posts.map((post) => (
        <PostCard key={post.id} post={post} />
      ))}
      {data && posts.length === 0 && (
        <Card>
          <AppText color="textMuted">{t(canPost ? 'card.noOwnPosts' : 'card.noPosts')}</AppText>
        </Card>
      )}
      {hasFailed && (
        <Notice
          icon={CircleAlert}
          message={t('card.postsFailed')}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      )}
      {query.hasNextPage && (
        <Button
          label={t('card.morePosts')}
          variant="ghost"
          compact
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {canPost && (
        <Button
          label={t('card.post')}
          icon={Plus}
          onPress={() => navigation.navigate('Compose', { asBusiness: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
