import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles, iconSizes, radii, spacing } from '@/core/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A role or a tier beside a name, such as "Admin" or "Pro". */
export function Badge({ label, icon }: { label: string; icon?: LucideIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon icon={icon} size={iconSizes.small} color="accent" />}
      <AppText variant="captionStrong" color="accent">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
}));
