import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { createThemedStyles, durationsMs, radii, spacing, useAppTheme } from '@/core/theme';

const PIN_WIDTH = 40;
const PIN_HEIGHT = 52;
const PIN_PATH = 'M20 50C17 40 2 33 2 20a18 18 0 0 1 36 0c0 13-15 20-18 30Z';

/** Stands on the centre of its parent, and lifts while the map moves under it. */
export function PickerPin({ isLifted }: { isLifted: boolean }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLifted ? -spacing.md : 0, { duration: durationsMs.fast }) },
    ],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.groundPoint}>
        <Animated.View style={[styles.pin, liftStyle]}>
          <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
            <Path d={PIN_PATH} fill={colors.brand} stroke={colors.onSolid} strokeWidth={2.5} />
            <Circle cx={20} cy={20} r={6.5} fill={colors.onSolid} />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  groundPoint: {
    width: spacing.sm,
    height: spacing.sm,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  pin: { position: 'absolute', bottom: spacing.xs, width: PIN_WIDTH, height: PIN_HEIGHT },
}));
