import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  ListSkeleton,
  OfflineNotice,
  QueryFallback,
  Screen,
  ScreenHeader,
  StateView,
  usePullToRefresh,
} from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { GuestPrompt } from '@/features/auth';
import { useDrafts } from '@/services/drafts';
import { myPostsQuery } from '@/services/posts';

import { DraftCard } from '../components/DraftCard';
import { PostCard } from '../components/PostCard';
import { buildMyPostRows, type MyPostRow } from '../myPostRows';

export function MyPostsScreen() {
  const { t } = useTranslation('posts');
  const isMember = useSessionUserId() !== null;
  return (
    <Screen>
      <ScreenHeader title={t('myPosts.title')} />
      {isMember ? <MyPostList /> : <GuestPrompt />}
    </Screen>
  );
}

function MyPostList() {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const query = useInfiniteQuery(myPostsQuery());
  const pullToRefresh = usePullToRefresh(query.refetch);
  const posts = query.data?.pages.flatMap((page) => page.results) ?? [];
  const rows = buildMyPostRows(useDrafts(), posts, useNow());

  if (rows.length === 0) {
    if (!query.data) return <QueryFallback query={query} />;
    return (
      <StateView
        icon={MessageSquarePlus}
        title={t('myPosts.emptyTitle')}
        message={t('myPosts.emptyMessage')}
        action={{ label: t('myPosts.emptyAction'), onPress: () => navigation.navigate('Compose') }}
      />
    );
  }
  return (
    <FlashList
      {...pullToRefresh}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <MyPostListRow row={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      ListHeaderComponent={query.data && <OfflineNotice query={query} style={styles.row} />}
      ListFooterComponent={
        query.data ? (
          query.isFetchingNextPage ? (
            <ListSkeleton rowCount={1} />
          ) : null
        ) : (
          <QueryFallback query={query} />
        )
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

function MyPostListRow({ row }: { row: MyPostRow }) {
  const { t } = useTranslation('posts');
  return (
    <View style={styles.row}>
      {row.type === 'heading' && (
        <AppText variant="metaStrong" color="textMuted" role="heading" style={styles.heading}>
          {t(`myPosts.sections.${row.key}`)}
        </AppText>
      )}
      {row.type === 'draft' && <DraftCard draft={row.draft} />}
      {row.type === 'post' && <PostCard post={row.post} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  heading: { marginTop: spacing.sm },
});
