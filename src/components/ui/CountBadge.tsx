import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, gradients, radii, spacing } from '@/core/theme';

import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count, which renders nothing at zero. */
export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="captionStrong" color="onSolid" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radii.full,
    backgroundColor: gradients.primary[1],
  },
}));
