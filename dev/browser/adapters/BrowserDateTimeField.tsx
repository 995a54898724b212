import { format, isValid, parse } from 'date-fns';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { formatClockTime, formatDay } from '@/i18n';
import type { DateTimeFieldProps } from '@/platform';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** Draws a phone's date and time buttons under a transparent browser input. */
export function BrowserDateTimeField(props: DateTimeFieldProps) {
  const styles = useStyles();
  const { type, pattern } = INPUTS[props.mode];
  const texts = [
    props.mode !== 'time' && formatDay(props.value),
    props.mode !== 'date' && formatClockTime(props.value),
  ].filter((text) => text !== false);
  return (
    <View style={styles.row}>
      {texts.map((text) => (
        <View key={text} aria-hidden style={styles.pill}>
          <AppText>{text}</AppText>
        </View>
      ))}
      <input
        type={type}
        aria-label={props.label}
        value={format(props.value, pattern)}
        min={props.minimumDate && format(props.minimumDate, pattern)}
        max={props.maximumDate && format(props.maximumDate, pattern)}
        onChange={(event) => {
          const value = parse(event.target.value, pattern, props.value);
          if (isValid(value)) props.onChange(value);
        }}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  pill: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
}));
