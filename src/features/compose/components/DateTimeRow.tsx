import { StyleSheet, View } from 'react-native';

import { AppText, FieldError } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useAdapters } from '@/platform';

interface DateTimeRowProps {
  label: string;
  /** ISO 8601. */
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function DateTimeRow({ label, value, error, onChange }: DateTimeRowProps) {
  const { DateTimeField } = useAdapters();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <AppText variant="bodyMedium" aria-hidden>
          {label}
        </AppText>
        <DateTimeField
          mode="datetime"
          label={label}
          value={new Date(value)}
          onChange={(date) => onChange(date.toISOString())}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
