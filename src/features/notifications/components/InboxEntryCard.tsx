import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, radii, spacing, useAppTheme } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatAge } from '@/i18n';
import type { InboxEntry } from '@/services/notifications';

import { describeInboxEntry } from '../describeInboxEntry';
import { NOTIFICATION_STYLES } from '../notificationStyles';
import { hasTarget, openNotificationTarget } from '../notificationTarget';

const DOT_SIZE = 14;

interface InboxEntryCardProps {
  entry: InboxEntry;
  isNew: boolean;
}

export const InboxEntryCard = memo(function InboxEntryCard({ entry, isNew }: InboxEntryCardProps) {
  const { t } = useTranslation('notifications');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const now = useNow();
  const { title, body, context } = describeInboxEntry(entry, t);
  const { icon, fill, content } = NOTIFICATION_STYLES[entry.type];

  const card = (
    <Card style={styles.card}>
      <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} color={content} />
        {isNew && (
          <View
            style={[styles.dot, { backgroundColor: colors.heart, borderColor: colors.surface }]}
          />
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="metaStrong" color={isNew ? 'accent' : 'textMuted'} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="meta" color="textMuted">
            {formatAge(entry.createdAt, now)}
          </AppText>
        </View>
        {/* A moderator's reason has no other screen, so it is shown whole. */}
        {!!body && (
          <AppText variant="bodyMedium" numberOfLines={entry.reason ? undefined : 2}>
            {body}
          </AppText>
        )}
        {!!context && (
          <AppText variant="meta" color="textMuted" numberOfLines={1}>
            {context}
          </AppText>
        )}
      </View>
    </Card>
  );
  if (!hasTarget(entry)) return <View accessible>{card}</View>;
  return <Touchable onPress={() => openNotificationTarget(navigation, entry)}>{card}</Touchable>;
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  tile: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  texts: { flex: 1, gap: spacing.xs },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  dot: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
