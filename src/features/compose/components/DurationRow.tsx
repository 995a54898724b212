import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, ValueSlider } from '@/components/ui';
import { spacing } from '@/core/theme';

import type { DraftForm } from '../hooks/useDraftForm';
import { BALLOON_LIFETIME_HOURS } from '../postLimits';

const DURATIONS_HOURS = Array.from({ length: BALLOON_LIFETIME_HOURS }, (_, index) => index + 1);

export function DurationRow({ form: { values, update } }: { form: DraftForm }) {
  const { t } = useTranslation(['compose', 'common']);
  const [draggedHours, setDraggedHours] = useState<number | null>(null);
  const valueText = t('common:units.hours', { count: draggedHours ?? values.durationHours });
  return (
    <View>
      <ListRow icon={Timer} label={t('business.duration')} value={valueText} />
      <ValueSlider
        label={t('business.duration')}
        values={DURATIONS_HOURS}
        value={values.durationHours}
        valueText={valueText}
        onPreview={setDraggedHours}
        onChange={(durationHours) => {
          setDraggedHours(null);
          update({ durationHours });
        }}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -spacing.md, marginHorizontal: spacing.lg },
});
