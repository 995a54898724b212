import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, CountBadge, Touchable, UserAvatar } from '@/components/ui';
import { createThemedStyles, spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatAge } from '@/i18n';
import type { DirectThread } from '@/services/threads';

import { RequestButtons } from './RequestButtons';

export const DirectThreadCard = memo(function DirectThreadCard({
  thread: { id, state, peer, lastMessage, unreadCount },
}: {
  thread: DirectThread;
}) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();

  const isUnread = unreadCount > 0;
  const text = lastMessage?.text ?? t('list.removedPreview');
  const preview = lastMessage?.isOwn ? t('list.ownPreview', { text }) : text;
  const age = lastMessage && formatAge(lastMessage.createdAt, now);
  const requestTag =
    (state === 'request_received' && t('request.tag')) ||
    (state === 'request_sent' && t('request.sentTag'));
  const unreadLabel = isUnread && t('list.unread', { count: unreadCount });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[peer.displayName, requestTag, unreadLabel, preview, age]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Conversation', { threadId: id })}
        style={styles.row}
      >
        <UserAvatar user={peer} size={48} />
        <View style={styles.texts}>
          {requestTag && (
            <AppText
              variant="captionStrong"
              color={state === 'request_sent' ? 'textMuted' : 'accent'}
            >
              {requestTag}
            </AppText>
          )}
          <View style={styles.line}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
              {peer.displayName}
            </AppText>
            <AppText variant="caption" color={isUnread ? 'accent' : 'textMuted'}>
              {age}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              color={isUnread ? 'text' : 'textMuted'}
              numberOfLines={2}
              style={styles.flexible}
            >
              {preview}
            </AppText>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Touchable>
      {state === 'request_received' && <RequestButtons threadId={id} peerName={peer.displayName} />}
    </Card>
  );
});

const useStyles = createThemedStyles(() => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
}));
