import { format, isValid, parse } from 'date-fns';

import { MIN_TARGET_SIZE, radii, spacing, typography, useAppTheme } from '@/core/theme';
import type { DateTimeFieldProps } from '@/platform';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimeField(props: DateTimeFieldProps) {
  const { colors } = useAppTheme();
  const { type, pattern } = INPUTS[props.mode];
  return (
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
      style={{
        minHeight: MIN_TARGET_SIZE,
        maxWidth: '100%',
        boxSizing: 'border-box',
        padding: `0 ${spacing.sm}px`,
        border: 0,
        borderRadius: radii.field,
        font: `${typography.body.fontSize}px Roboto, system-ui, sans-serif`,
        color: colors.text,
        background: colors.control,
      }}
    />
  );
}
