import { useState } from 'react';
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles, MIN_TARGET_SIZE, radii } from '@/core/theme';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 5;
/** A drag must be horizontal, so that a form or a sheet around the slider still scrolls. */
const DRAG_THRESHOLD_POINTS = 4;
const MAX_TAP_DURATION_MS = 10_000;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueSliderProps {
  label: string;
  /** The selectable values in ascending order. They are evenly spaced on the track. */
  values: readonly number[];
  value: number;
  /** What a screen reader announces for `value`. */
  valueText: string;
  /** Called at each step of a drag. */
  onPreview?: (value: number) => void;
  /** Called for a tap, when a drag ends, and at each screen-reader step. */
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function ValueSlider({
  label,
  values,
  value,
  valueText,
  onPreview,
  onChange,
  style,
}: ValueSliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const lastIndex = values.length - 1;
  const valueIndex = Math.max(0, values.filter((candidate) => candidate <= value).length - 1);

  const getIndexAt = (x: number) => {
    const fraction = (x - THUMB_SIZE / 2) / Math.max(1, width - THUMB_SIZE);
    return Math.round(Math.max(0, Math.min(1, fraction)) * lastIndex);
  };
  const previewIndex = (index: number) => {
    setDraggedIndex(index);
    onPreview?.(values[index] ?? value);
  };
  const commitIndex = (index: number) => {
    setDraggedIndex(null);
    onChange(values[index] ?? value);
  };

  const drag = Gesture.Pan()
    .withTestId('slider-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
    .onUpdate(({ x }) => previewIndex(getIndexAt(x)))
    .onEnd(({ x }, isCompleted) => commitIndex(isCompleted ? getIndexAt(x) : valueIndex));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD_POINTS * 2)
    .onStart(({ x }) => commitIndex(getIndexAt(x)));

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    commitIndex(valueIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  const percentage = `${((draggedIndex ?? valueIndex) / lastIndex) * 100}%` as const;
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        testID="value-slider"
        // iOS maps role="slider" to no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={valueIndex}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.target, style]}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: percentage }]} />
          <View
            style={[
              styles.thumb,
              { left: percentage },
              draggedIndex !== null && styles.draggedThumb,
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.brand },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.onSolid,
    boxShadow: shadows.marker,
  },
  draggedThumb: { transform: [{ scale: 1.15 }] },
}));
