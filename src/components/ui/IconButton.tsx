import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  createThemedStyles,
  iconSizes,
  MIN_TARGET_SIZE,
  radii,
  type ColorToken,
} from '@/core/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `elevated` floats over a map or a photo. */
  variant?: 'plain' | 'muted' | 'elevated';
  color?: ColorToken;
  filled?: boolean;
  disabled?: boolean;
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  filled,
  disabled,
  badgeCount = 0,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon
        icon={icon}
        color={color}
        filled={filled}
        size={variant === 'plain' ? iconSizes.navigation : iconSizes.regular}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  muted: { backgroundColor: colors.control },
  elevated: { backgroundColor: colors.surfaceElevated, boxShadow: shadows.floating },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
