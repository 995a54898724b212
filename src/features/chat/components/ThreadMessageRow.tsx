import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, GradientFill, Icon, Touchable, UserAvatar } from '@/components/ui';
import { createThemedStyles, iconSizes, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { describeErrorCode, formatClockTime } from '@/i18n';
import type { ThreadMessage } from '@/services/threads';

import { enqueueMessage, type OutboxEntry } from '../stores/outboxStore';
import { getItemTime, isStoredMessage, type ThreadItem, type ThreadRow } from '../threadRows';
import { DayPill } from './DayPill';

const AVATAR_SIZE = 32;
const LONG_PRESS_DELAY_MS = 350;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'longpress' }];

interface ThreadMessageRowProps extends Omit<ThreadRow, 'key'> {
  /** False in a direct thread, whose header names the only other sender. */
  showsSender: boolean;
  isNewest: boolean;
  onOpenMenu: (item: ThreadItem) => void;
}

export const ThreadMessageRow = memo(function ThreadMessageRow({
  item,
  startsDay,
  startsGroup,
  endsGroup,
  showsSender,
  isNewest,
  onOpenMenu,
}: ThreadMessageRowProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const message = isStoredMessage(item) ? item : null;
  const isOwn = message?.isOwn ?? true;
  const hasFailed = !isStoredMessage(item) && item.errorCode !== null;
  const isHighlighted = isOwn && !hasFailed;
  const senderName = isOwn ? t('you') : (message?.sender?.displayName ?? t('author'));
  const hasSenderColumn = showsSender && !isOwn;
  return (
    <View>
      {startsDay && <DayPill time={getItemTime(item)} />}
      <View style={[styles.row, isOwn && styles.ownRow, startsGroup && styles.groupStart]}>
        {hasSenderColumn && (
          <View style={styles.avatarColumn}>
            {startsGroup && <UserAvatar user={message?.sender ?? null} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={[styles.content, isOwn && styles.ownContent]}>
          {hasSenderColumn && startsGroup && message && <SenderLine message={message} />}
          <Touchable
            aria-label={t('message.label', { name: senderName, text: item.text })}
            accessibilityHint={t('message.hint')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onOpenMenu(item)}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={() => onOpenMenu(item)}
            style={[
              styles.bubble,
              isOwn ? styles.ownBubble : styles.otherBubble,
              hasFailed && styles.failedBubble,
            ]}
          >
            {isHighlighted && <GradientFill />}
            <AppText color={isHighlighted ? 'onSolid' : 'text'}>{item.text}</AppText>
          </Touchable>
          {!isStoredMessage(item) && <DeliveryStatus entry={item} />}
          {message && endsGroup && (
            <AppText variant="caption" color="textMuted" style={styles.caption}>
              {isOwn && isNewest
                ? t('message.sent', { time: formatClockTime(message.createdAt) })
                : formatClockTime(message.createdAt)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
});

function SenderLine({ message: { sender, isPostAuthor } }: { message: ThreadMessage }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={styles.senderLine}>
      {sender && (
        <AppText variant="metaStrong" numberOfLines={1} style={styles.shrinking}>
          {sender.displayName}
        </AppText>
      )}
      {/* The tag cannot be imitated by a user who is named "Author". */}
      {isPostAuthor && <Badge label={t('author')} />}
    </View>
  );
}

function DeliveryStatus({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  if (entry.errorCode === null) {
    return (
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {t('message.sending')}
      </AppText>
    );
  }
  return (
    <View style={styles.failure}>
      <Icon icon={CircleAlert} size={iconSizes.small} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={styles.shrinking}>
        {t('message.failed', { reason: describeErrorCode(entry.errorCode) })}
      </AppText>
      <Touchable onPress={() => enqueueMessage(entry)} style={styles.retry}>
        <AppText variant="metaStrong" color="accent">
          {t('common:retry')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  ownRow: { justifyContent: 'flex-end' },
  groupStart: { paddingTop: spacing.md },
  avatarColumn: { width: AVATAR_SIZE },
  content: { flexShrink: 1, maxWidth: '82%', alignItems: 'flex-start', gap: spacing.xs },
  ownContent: { alignItems: 'flex-end' },
  shrinking: { flexShrink: 1 },
  senderLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.alertUrgent },
  otherBubble: {
    borderTopLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failedBubble: {
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSurface,
  },
  caption: { paddingHorizontal: spacing.xs },
  failure: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
  },
  retry: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
