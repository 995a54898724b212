import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing, useAppTheme, type ColorToken } from '@/core/theme';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'alertUrgent', content: 'onSolid' },
  secondary: { fill: 'control', content: 'text' },
  strong: { fill: 'surfaceInverse', content: 'textInverse' },
  business: { fill: 'business', content: 'onSolid' },
  danger: { fill: 'alertUrgent', content: 'onSolid' },
  ghost: { fill: 'transparent', content: 'accent' },
} as const satisfies Record<string, { fill: ColorToken; content: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  /** Makes the button a toggle, and gives its state to screen readers. */
  checked?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  loading,
  checked,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const fill = disabled && variant !== 'ghost' ? 'control' : VARIANT_COLORS[variant].fill;
  const content = disabled ? 'textMuted' : VARIANT_COLORS[variant].content;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-busy={loading}
      aria-checked={checked}
      style={[styles.button, compact && styles.compact, { backgroundColor: colors[fill] }, style]}
    >
      {variant === 'primary' && !disabled && <GradientFill />}
      {loading ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon icon={icon} color={content} />
      )}
      <AppText
        variant={compact ? 'bodyStrong' : 'header'}
        color={content}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TARGET_SIZE + spacing.xs, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
