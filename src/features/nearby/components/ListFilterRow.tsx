import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ChipRow, Sheet } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { spacing } from '@/core/theme';
import {
  formatRadius,
  LayerChips,
  POST_LAYERS,
  RadiusControl,
  TimeFilterChips,
  useAreaPostCount,
  usePostFilterStore,
} from '@/features/map';

interface ListFilterRowProps {
  center: GeoPoint;
  radiusKm: number;
}

export function ListFilterRow({ center, radiusKm }: ListFilterRowProps) {
  const { t } = useTranslation(['nearby', 'map']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const postCount = useAreaPostCount(center, radiusKm);
  const hiddenLayerCount = usePostFilterStore(({ layers }) => POST_LAYERS.length - layers.length);
  const radius = formatRadius(radiusKm);
  return (
    <>
      <ChipRow>
        <Chip
          icon={SlidersHorizontal}
          label={
            hiddenLayerCount > 0
              ? t('filters.withHiddenLayers', { radius, count: hiddenLayerCount })
              : radius
          }
          onPress={() => setIsSheetOpen(true)}
        />
        <TimeFilterChips />
      </ChipRow>
      <Sheet visible={isSheetOpen} title={t('filters.title')} onClose={() => setIsSheetOpen(false)}>
        <RadiusControl postCount={postCount} />
        <View style={styles.layers}>
          <AppText variant="metaStrong" color="textMuted" role="heading">
            {t('filters.layers')}
          </AppText>
          <ChipRow wrap>
            <LayerChips />
          </ChipRow>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ layers: { gap: spacing.xs } });
