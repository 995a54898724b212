import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FormTextField, ListRow, RowGroup, ValueSlider } from '@/components/ui';
import { spacing } from '@/core/theme';
import { PointPickerModal } from '@/features/location';
import { formatRadius, METERS_PER_KILOMETER, RADIUS_STEPS_KM } from '@/features/map';

import {
  MAX_NAME_CODE_POINTS,
  type CircleFormInput,
  type CircleFormValues,
} from '../hooks/useCircleForm';
import { ZonePreview } from './ZonePreview';

interface CircleFieldsProps {
  control: Control<CircleFormInput, unknown, CircleFormValues>;
}

export function CircleFields({ control }: CircleFieldsProps) {
  const { t } = useTranslation('circles');
  const [isPicking, setIsPicking] = useState(false);
  const {
    field: { value: center, onChange: setCenter },
    fieldState: { error: centerError },
  } = useController({ control, name: 'center' });
  const { value: radiusKm, onChange: setRadiusKm } = useController({
    control,
    name: 'radiusKm',
  }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxCodePoints={MAX_NAME_CODE_POINTS}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View style={styles.zone}>
        <AppText variant="metaStrong" color="textMuted" role="heading">
          {t('form.zone')}
        </AppText>
        {center && <ZonePreview center={center} radiusKm={radiusKm} />}
        <RowGroup>
          <ListRow
            icon={MapPin}
            label={t(center ? 'form.moveCenter' : 'form.chooseCenter')}
            onPress={() => setIsPicking(true)}
          />
          <View style={styles.radiusRow}>
            <View aria-hidden style={styles.radiusTexts}>
              <AppText variant="bodyStrong">{formatRadius(radiusKm)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t('form.radius')}
              </AppText>
            </View>
            <ValueSlider
              label={t('form.zoneRadius')}
              values={RADIUS_STEPS_KM}
              value={radiusKm}
              valueText={formatRadius(radiusKm)}
              onPreview={setRadiusKm}
              onChange={setRadiusKm}
              style={styles.slider}
            />
          </View>
        </RowGroup>
        <AppText
          variant="meta"
          color={centerError ? 'danger' : 'textMuted'}
          role={centerError && 'alert'}
        >
          {centerError?.message ?? t('form.zoneHint')}
        </AppText>
      </View>
      <PointPickerModal
        visible={isPicking}
        title={t('form.pickerTitle')}
        initialPoint={center}
        radiusMeters={radiusKm * METERS_PER_KILOMETER}
        onConfirm={(point) => {
          setCenter(point);
          setIsPicking(false);
        }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  zone: { gap: spacing.sm },
  radiusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  radiusTexts: { minWidth: 56 },
  slider: { flex: 1 },
});
