import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  createThemedStyles,
  iconSizes,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  type ColorToken,
} from '@/core/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  /** Omit for a chip that acts as a plain button. */
  selected?: boolean;
  /** Makes the chip a toggle that is usually on: it looks plain when on, and muted when off. */
  checked?: boolean;
  role?: 'radio' | 'checkbox';
  /** Floats over the map. */
  elevated?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'text',
  selected,
  checked,
  role = 'radio',
  elevated,
}: ChipProps) {
  const styles = useStyles();
  const selectionRole = selected === undefined ? 'button' : role;
  const labelColor = checked === false ? 'textMuted' : 'text';
  return (
    <Touchable
      role={checked === undefined ? selectionRole : 'checkbox'}
      aria-label={label}
      aria-checked={checked ?? selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          elevated && styles.elevated,
          selected && styles.selected,
          checked === false && styles.unchecked,
        ]}
      >
        {icon && (
          <Icon icon={icon} size={iconSizes.medium} color={selected ? 'textInverse' : iconColor} />
        )}
        <AppText variant="metaStrong" color={selected ? 'textInverse' : labelColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps inside the parent's gutters, instead of scrolling from edge to edge with its own. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap }: ChipRowProps) {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  elevated: {
    borderColor: colors.surfaceElevated,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.card,
  },
  unchecked: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
    boxShadow: 'none',
  },
  selected: { borderColor: colors.surfaceInverse, backgroundColor: colors.surfaceInverse },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
