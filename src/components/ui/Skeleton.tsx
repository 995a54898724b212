import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useAppTheme } from '@/core/theme';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it, and announces them as loading. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radii.tag,
}: SkeletonBlockProps) {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.control }} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} borderRadius={radii.field} />
          <View style={styles.lines}>
            <SkeletonBlock width="35%" height={12} />
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="55%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.sm, padding: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md, paddingVertical: spacing.xxs },
});
