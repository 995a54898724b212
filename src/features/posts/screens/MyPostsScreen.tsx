import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  PagedList,
  QueryFallback,
  Screen,
  ScreenHeader,
  StateView,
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
  const query = useInfiniteQuery(myPostsQuery());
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
    <PagedList
      query={query}
      items={rows}
      getKey={(row) => row.key}
      renderItem={(row) => <MyPostListRow row={row} />}
    />
  );
}

function MyPostListRow({ row }: { row: MyPostRow }) {
  const { t } = useTranslation('posts');
  if (row.type === 'draft') return <DraftCard draft={row.draft} />;
  if (row.type === 'post') return <PostCard post={row.post} />;
  return (
    <AppText variant="metaStrong" color="textMuted" role="heading" style={styles.heading}>
      {t(`myPosts.sections.${row.key}`)}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });
