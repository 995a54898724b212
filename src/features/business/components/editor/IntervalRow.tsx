import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useAdapters } from '@/platform';

import {
  closesNextDay,
  parseClockTime,
  serializeClockTime,
  type OpeningInterval,
} from '../../openingHours';

interface IntervalRowProps {
  /** The position in the day, from 1, which tells the rows apart for a screen reader. */
  number: number;
  interval: OpeningInterval;
  onChange: (interval: OpeningInterval) => void;
  onRemove?: () => void;
}

export function IntervalRow({ number, interval, onChange, onRemove }: IntervalRowProps) {
  const { t } = useTranslation('business');
  const { DateTimeField } = useAdapters();
  return (
    <View style={styles.row}>
      <View style={styles.times}>
        <View style={styles.time}>
          <AppText variant="meta" color="textMuted">
            {t('hours.opens')}
          </AppText>
          <DateTimeField
            mode="time"
            label={t('hours.opensLabel', { number })}
            value={parseClockTime(interval.open)}
            onChange={(date) => onChange({ ...interval, open: serializeClockTime(date) })}
          />
        </View>
        <View style={styles.time}>
          <AppText variant="meta" color="textMuted">
            {t(closesNextDay(interval) ? 'hours.closesNextDay' : 'hours.closes')}
          </AppText>
          <DateTimeField
            mode="time"
            label={t('hours.closesLabel', { number })}
            value={parseClockTime(interval.close)}
            onChange={(date) => onChange({ ...interval, close: serializeClockTime(date) })}
          />
        </View>
      </View>
      {onRemove && (
        <IconButton
          icon={Trash}
          label={t('hours.remove', { number })}
          color="textMuted"
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Reaches into the gutter, so that both times fit on one line at 320 pt.
  removeButton: { marginRight: -spacing.md },
  time: { alignItems: 'flex-start', gap: spacing.xs },
});
