import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, GradientFill, Icon } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { formatDate } from '@/i18n';

import type { Subscription } from '../../subscription';

const STATE_ICONS = {
  none: Sparkles,
  active: BadgeCheck,
  granted: BadgeCheck,
  cancelled: CalendarX,
  expired: CalendarX,
  unapplied: RotateCcw,
};

export function SubscriptionBanner({ state, endsAt }: Subscription) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const date = endsAt && formatDate(endsAt, { day: 'numeric', month: 'long', year: 'numeric' });
  const isLapsing = state === 'cancelled' || state === 'expired';
  const color = isLapsing ? 'text' : 'onSolid';
  return (
    <View style={[styles.banner, isLapsing && styles.lapsing]}>
      {!isLapsing && <GradientFill />}
      <Icon icon={STATE_ICONS[state]} size={36} color={isLapsing ? 'accent' : 'onSolid'} />
      <AppText variant="title" role="heading" color={color} centered>
        {t(`pro.headline.${state}`)}
      </AppText>
      <AppText variant="bodyMedium" color={color} centered>
        {t(`pro.detail.${state}`, { date })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.alertUrgent,
  },
  lapsing: { backgroundColor: colors.accentSurface },
}));
