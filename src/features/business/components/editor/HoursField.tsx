import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldError, Icon, ListRow, RowGroup } from '@/components/ui';
import { iconSizes, spacing } from '@/core/theme';

import type { BusinessFormValues } from '../../businessForm';
import { hasOverlap, WEEKDAYS, type Weekday } from '../../openingHours';
import { DayHoursText } from '../DayHoursText';
import { DayHoursSheet } from './DayHoursSheet';

export function HoursField({ control }: { control: Control<BusinessFormValues> }) {
  const { t } = useTranslation('business');
  const { field, fieldState } = useController({ control, name: 'hours' });
  const [editedDay, setEditedDay] = useState<Weekday | null>(null);
  return (
    <View style={styles.field}>
      <RowGroup title={t('hours.title')} footer={t('hours.editorFooter')}>
        {WEEKDAYS.map((day) => (
          <ListRow
            key={day}
            label={t(`weekdays.${day}`)}
            description={hasOverlap(field.value[day]) ? t('errors.hours_overlap') : undefined}
            trailing={
              <>
                <DayHoursText intervals={field.value[day]} />
                <Icon icon={ChevronRight} size={iconSizes.medium} color="textMuted" />
              </>
            }
            onPress={() => {
              Keyboard.dismiss();
              setEditedDay(day);
            }}
          />
        ))}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {editedDay && (
        <DayHoursSheet
          day={editedDay}
          initialIntervals={field.value[editedDay]}
          onDone={(intervals, days) => {
            setEditedDay(null);
            const changedHours = Object.fromEntries(days.map((day) => [day, intervals]));
            field.onChange({ ...field.value, ...changedHours });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
