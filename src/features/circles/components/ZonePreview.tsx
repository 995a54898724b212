import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GeoPoint } from '@/core/geo';
import { formatRadius, METERS_PER_KILOMETER } from '@/features/map';
import { MapPreview } from '@/platform';

export const ZONE_PREVIEW_HEIGHT = 176;

export function ZonePreview({ center, radiusKm }: { center: GeoPoint; radiusKm: number }) {
  const { t } = useTranslation('circles');
  return (
    <MapPreview
      point={center}
      radiusMeters={radiusKm * METERS_PER_KILOMETER}
      isDashed
      accessibilityLabel={t('zoneMap', { radius: formatRadius(radiusKm) })}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: ZONE_PREVIEW_HEIGHT } });
