import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatDay } from '@/i18n';

export function DayPill({ time }: { time: number }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const ageDays = Math.max(0, differenceInCalendarDays(useNow(), time));
  return (
    <View style={styles.pill}>
      <AppText variant="captionStrong" color="textMuted" role="heading">
        {[t('today'), t('yesterday')][ageDays] ?? formatDay(time)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
