import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  OfflineNotice,
  QueryFallback,
  StateView,
  usePullToRefresh,
} from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { queryClient } from '@/core/network';
import { spacing } from '@/core/theme';
import { NEW_POST_BUTTON_SIZE, NewPostButton, useEmptyAreaState } from '@/features/map';
import { PostCard } from '@/features/posts';
import { formatMeters } from '@/i18n';

import type { NearbyRow } from '../distanceGroups';
import { useNearbyPosts } from '../hooks/useNearbyPosts';
import { ListFilterRow } from './ListFilterRow';
import { PostListFooter } from './PostListFooter';

// New posts sort to the top, where keeping the scroll anchor would hide them.
const SCROLL_ANCHORING = { disabled: true };

interface PostListProps {
  center: GeoPoint;
  radiusKm: number;
  /** Fixed above the filter chips. */
  header?: ReactNode;
  /** Fixed below the filter chips. */
  notice?: ReactNode;
  bottomInset?: number;
  onCreatePost?: () => void;
  /** Runs on a pull, before the posts are refetched. */
  onRefresh?: () => void;
}

/** The posts of one area, grouped by distance. It fills its parent. */
export function PostList({
  center,
  radiusKm,
  header,
  notice,
  bottomInset = 0,
  onCreatePost,
  onRefresh,
}: PostListProps) {
  const { query, rows } = useNearbyPosts(center, radiusKm);
  const emptyState = useEmptyAreaState(radiusKm, onCreatePost);
  const listRef = useRef<FlashListRef<NearbyRow>>(null);
  useScrollToTop(listRef);

  const pullToRefresh = usePullToRefresh(() => {
    onRefresh?.();
    return queryClient.invalidateQueries({ queryKey: ['posts'] });
  });
  const loadNextPage = () => {
    // Joins a refetch in progress instead of cancelling it.
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  };

  const buttonClearance = onCreatePost ? NEW_POST_BUTTON_SIZE + spacing.md : 0;
  return (
    <View style={styles.fill}>
      {header}
      <ListFilterRow center={center} radiusKm={radiusKm} />
      {rows && <OfflineNotice query={query} style={styles.notice} />}
      {notice}
      {!rows && <QueryFallback query={query} />}
      {rows?.length === 0 && <StateView icon={MapPinned} {...emptyState} />}
      {!!rows?.length && (
        <FlashList
          ref={listRef}
          testID="post-list"
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          ListFooterComponent={<PostListFooter query={query} radiusKm={radiusKm} />}
          contentContainerStyle={{
            paddingHorizontal: spacing.lg,
            paddingBottom: bottomInset + buttonClearance + spacing.lg,
          }}
          {...pullToRefresh}
        />
      )}
      {onCreatePost && rows?.length !== 0 && (
        <NewPostButton
          onPress={onCreatePost}
          style={[styles.newPost, { bottom: bottomInset + spacing.md }]}
        />
      )}
    </View>
  );
}

function renderRow({ item }: ListRenderItemInfo<NearbyRow>) {
  if (item.type === 'heading') return <DistanceHeading limitMeters={item.limitMeters} />;
  return (
    <View style={styles.card}>
      <PostCard post={item.post} />
    </View>
  );
}

function DistanceHeading({ limitMeters }: { limitMeters: number }) {
  const { t } = useTranslation('nearby');
  return (
    <AppText variant="metaStrong" color="textMuted" role="heading" style={styles.heading}>
      {t('within', { distance: formatMeters(limitMeters) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.sm },
  newPost: { position: 'absolute', right: spacing.lg },
});
