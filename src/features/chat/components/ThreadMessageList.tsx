import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { getEndReachedHandler, IconButton, NextPageFooter } from '@/components/ui';
import { spacing } from '@/core/theme';
import type { ThreadDetail } from '@/services/threads';

import type { useThreadHistory } from '../hooks/useThreadHistory';
import { buildThreadRows, isStoredMessage, type ThreadItem, type ThreadRow } from '../threadRows';
import { ThreadIntro } from './ThreadIntro';
import { ThreadMessageRow } from './ThreadMessageRow';

const LATEST_THRESHOLD_POINTS = 120;
const INITIAL_ROW_COUNT = 20;

// Keeps the reader's position as messages arrive, and follows them only at the latest message.
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: LATEST_THRESHOLD_POINTS,
};

interface ThreadMessageListProps {
  history: ReturnType<typeof useThreadHistory>;
  thread: ThreadDetail;
  onOpenMenu: (item: ThreadItem) => void;
}

/** Inverted, so the newest message stays above the keyboard. FlashList 2.0 cannot invert. */
export function ThreadMessageList({
  history: { query, messages, items },
  thread,
  onOpenMenu,
}: ThreadMessageListProps) {
  const { t } = useTranslation('chat');
  const list = useRef<FlatList<ThreadRow>>(null);
  const rows = useMemo(() => buildThreadRows(items), [items]);
  // The newest sequence number at the moment that the user scrolled away from it.
  const [seenSequence, setSeenSequence] = useState<number | null>(null);
  const unseenCount = messages.filter(
    ({ sequence, isOwn }) => !isOwn && sequence > (seenSequence ?? Infinity),
  ).length;

  const queuedKey = rows[0] && !isStoredMessage(rows[0].item) ? rows[0].key : null;
  useEffect(() => {
    if (queuedKey) list.current?.scrollToOffset({ offset: 0 });
  }, [queuedKey]);

  const trackPosition = ({ contentOffset }: NativeScrollEvent) => {
    const isAtLatest = contentOffset.y <= LATEST_THRESHOLD_POINTS;
    setSeenSequence((sequence) => (isAtLatest ? null : (sequence ?? messages[0]?.sequence ?? 0)));
  };
  return (
    <View style={styles.container}>
      <FlatList
        ref={list}
        testID="message-list"
        inverted
        data={rows}
        renderItem={({ item: { key: _key, ...row }, index }) => (
          <ThreadMessageRow
            {...row}
            showsSender={thread.kind === 'post'}
            isNewest={index === 0}
            onOpenMenu={onOpenMenu}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => trackPosition(event.nativeEvent)}
        onEndReached={getEndReachedHandler(query)}
        ListFooterComponent={
          query.hasNextPage ? <NextPageFooter query={query} /> : <ThreadIntro thread={thread} />
        }
        contentContainerStyle={styles.content}
      />
      {seenSequence !== null && (
        <IconButton
          icon={ChevronDown}
          variant="elevated"
          label={
            unseenCount > 0
              ? t('conversation.jumpToLatestWithCount', { count: unseenCount })
              : t('conversation.jumpToLatest')
          }
          badgeCount={unseenCount}
          onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The list is inverted, so `flex-end` puts a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
