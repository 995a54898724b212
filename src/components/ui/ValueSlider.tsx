import Slider from '@react-native-community/slider';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE, useAppTheme } from '@/core/theme';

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
  /** Called when a drag ends, and at each screen-reader step. */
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
  const { colors } = useAppTheme();
  // Steps count from 1, because the library ignores a `value` of 0.
  const step = Math.max(1, values.filter((candidate) => candidate <= value).length);
  const getStepValue = (targetStep: number) => values[Math.round(targetStep) - 1] ?? value;

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    onChange(getStepValue(step + (nativeEvent.actionName === 'increment' ? 1 : -1)));

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={values.length}
      aria-valuenow={step}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={style}
    >
      <View aria-hidden>
        <Slider
          testID="value-slider"
          tapToSeek
          step={1}
          minimumValue={1}
          maximumValue={values.length}
          value={step}
          onValueChange={(targetStep) => onPreview?.(getStepValue(targetStep))}
          onSlidingComplete={(targetStep) => onChange(getStepValue(targetStep))}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE } });
