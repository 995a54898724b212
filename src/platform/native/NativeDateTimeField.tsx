import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing, typography, useAppTheme } from '@/core/theme';
import { formatClockTime, formatDate } from '@/i18n';

import type { DateTimeFieldProps } from '../adapters';

type DialogMode = 'date' | 'time';

const FORMATTERS: Record<DialogMode, (date: Date) => string> = {
  date: (date) => formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' }),
  time: formatClockTime,
};

function DialogButton({
  mode,
  label,
  onChange,
  ...pickerOptions
}: DateTimeFieldProps & { mode: DialogMode }) {
  const { colors } = useAppTheme();
  const text = FORMATTERS[mode](pickerOptions.value);
  const openDialog = () =>
    DateTimePickerAndroid.open({
      ...pickerOptions,
      mode,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onChange(date),
    });
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={openDialog}
      android_ripple={{ color: colors.border }}
      style={[styles.button, { backgroundColor: colors.control }]}
    >
      <Text style={[typography.body, { color: colors.text }]}>{text}</Text>
    </Pressable>
  );
}

/** iOS has an inline control. Android has one dialog for the date and another for the time. */
export function NativeDateTimeField(props: DateTimeFieldProps) {
  const { colors } = useAppTheme();
  if (Platform.OS === 'ios') {
    const { label, onChange, ...pickerOptions } = props;
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }
  return (
    <View style={styles.row}>
      {props.mode !== 'time' && <DialogButton {...props} mode="date" />}
      {props.mode !== 'date' && <DialogButton {...props} mode="time" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
});
