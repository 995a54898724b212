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
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {/* A moderator's reason has no other screen, so it is shown whole. */}
        {!!body && <AppText numberOfLines={entry.reason ? undefined : 2}>{body}</AppText>}
        {!!context && (
          <AppText variant="meta" color="textMuted" numberOfLines={1}>
            {context}
          </AppText>
        )}
        <AppText variant="caption" color={isNew ? 'accent' : 'textMuted'}>
          {formatAge(entry.createdAt, now)}
        </AppText>
      </View>
      {isNew && <View style={[styles.dot, { backgroundColor: colors.heart }]} />}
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
  texts: { flex: 1, gap: spacing.xxs },
  dot: { width: spacing.sm, height: spacing.sm, marginTop: spacing.sm, borderRadius: radii.full },
});
