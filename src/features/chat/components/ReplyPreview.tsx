import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Skeleton, SkeletonBlock, Touchable, UserAvatar } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { useCoalescedTask } from '@/core/useCoalescedTask';
import { useServerFrame } from '@/services/realtime';
import type { ThreadMessage } from '@/services/threads';
import type { ApiSchemas } from '@/services/types';

import { useThreadHistory } from '../hooks/useThreadHistory';
import { seedPostThread } from '../messageCache';

const PREVIEW_MESSAGE_COUNT = 3;
const MIN_COUNT_REFETCH_INTERVAL_MS = 3_000;

/** Detail's Conversation section: the count and the latest replies, live. */
export function ReplyPreview({ post }: { post: ApiSchemas['Post'] }) {
  const { threadId, replyCount } = post;
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { query, messages } = useThreadHistory(threadId);
  useLiveReplyCount(threadId);
  useEffect(() => seedPostThread(post), [post]);

  const hasWholeThread = !!query.data && !query.hasNextPage;
  const count = hasWholeThread ? messages.length : replyCount;
  const hasFailed = !query.data && (query.isError || query.isPaused);
  const openConversation = () => navigation.navigate('Conversation', { threadId });
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="header" role="heading" style={styles.flexible}>
          {t('conversation.title')}
        </AppText>
        {(count > 0 || hasFailed) && (
          <Touchable
            onPress={hasFailed ? () => void query.refetch() : openConversation}
            style={styles.link}
          >
            <AppText variant="bodyStrong" color="accent">
              {hasFailed ? t('common:retry') : t('preview.seeAll', { count })}
            </AppText>
          </Touchable>
        )}
      </View>
      {(hasFailed || count === 0) && (
        <AppText color="textMuted">{t(hasFailed ? 'preview.failed' : 'preview.empty')}</AppText>
      )}
      {query.isLoading && count > 0 && (
        <Skeleton style={styles.reply}>
          <SkeletonBlock width={32} height={32} borderRadius={radii.full} />
          <SkeletonBlock width="65%" height={52} borderRadius={radii.card} />
        </Skeleton>
      )}
      {messages
        .slice(0, PREVIEW_MESSAGE_COUNT)
        .reverse()
        .map((message) => (
          <PreviewReply key={message.id} message={message} onPress={openConversation} />
        ))}
    </View>
  );
}

function useLiveReplyCount(threadId: string): void {
  const queryClient = useQueryClient();
  const refetchPost = useCallback(
    () =>
      queryClient.invalidateQueries({
        queryKey: ['posts'],
        predicate: ({ queryKey }) => queryKey.includes(threadId),
      }),
    [queryClient, threadId],
  );
  const requestRefetch = useCoalescedTask(refetchPost, MIN_COUNT_REFETCH_INTERVAL_MS);
  useServerFrame('message:new', ({ message }) => {
    if (message.threadId === threadId) requestRefetch();
  });
}

function PreviewReply({ message, onPress }: { message: ThreadMessage; onPress: () => void }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.reply}>
      <UserAvatar user={message.sender} size={32} />
      <View style={styles.bubble}>
        <AppText variant="captionStrong" color="textMuted" numberOfLines={1}>
          {message.sender?.displayName ?? t('author')}
        </AppText>
        <AppText numberOfLines={4}>{message.text}</AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  flexible: { flex: 1 },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: spacing.lg },
  reply: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
