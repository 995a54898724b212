import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, ValueSlider } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useSearchRadius } from '@/features/location';

import { formatRadius, RADIUS_STEPS_KM } from '../radius';

const MAX_FONT_SCALE = 1.4;

interface RadiusControlProps {
  postCount: number | undefined;
  style?: StyleProp<ViewStyle>;
}

export function RadiusControl({ postCount, style }: RadiusControlProps) {
  const { t } = useTranslation('map');
  const { radiusKm, setRadiusKm } = useSearchRadius();
  const [draggedRadiusKm, setDraggedRadiusKm] = useState<number | null>(null);
  const shownRadiusKm = draggedRadiusKm ?? radiusKm;
  const isCountKnown = postCount !== undefined && shownRadiusKm === radiusKm;

  const handleChange = (newRadiusKm: number) => {
    setDraggedRadiusKm(null);
    if (newRadiusKm !== radiusKm) setRadiusKm(newRadiusKm);
  };

  return (
    <View style={[styles.row, style]}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatRadius(shownRadiusKm)}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isCountKnown ? t('postCount', { count: postCount }) : t('radius')}
        </AppText>
      </View>
      <ValueSlider
        label={t('radius')}
        values={RADIUS_STEPS_KM}
        value={radiusKm}
        valueText={formatRadius(radiusKm)}
        onPreview={setDraggedRadiusKm}
        onChange={handleChange}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Wide enough for any common count, so that the track does not move under the thumb.
  summary: { minWidth: 64 },
  slider: { flex: 1 },
});
