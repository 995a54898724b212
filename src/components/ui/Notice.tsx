import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useAppTheme,
  type ColorToken,
} from '@/core/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', content: 'text' },
  elevated: { fill: 'surfaceElevated', content: 'text' },
  accent: { fill: 'accentSurface', content: 'accent' },
  success: { fill: 'successSurface', content: 'success' },
  warning: { fill: 'warningSurface', content: 'warning' },
  danger: { fill: 'dangerSurface', content: 'danger' },
} as const satisfies Record<string, { fill: ColorToken; content: ColorToken }>;

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  /** `elevated` floats over the map. */
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message with an optional action. */
export function Notice({ icon, message, tone = 'neutral', action, style }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: colors[fill] },
        tone === 'elevated' && styles.elevated,
        style,
      ]}
    >
      <Icon icon={icon} size={18} color={content} />
      <AppText variant="meta" color={content} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="metaStrong" color={content === 'text' ? 'accent' : content}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  notice: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  elevated: { borderRadius: radii.sheet, boxShadow: shadows.floating },
  message: { flex: 1, paddingVertical: spacing.md, fontWeight: '500' },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
}));
