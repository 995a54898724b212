import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { MIN_TARGET_SIZE, spacing } from '@/core/theme';
import type { Place } from '@/services/geocoding';

import { clearRecentPlaces } from '../stores/recentPlacesStore';
import { PlaceList } from './PlaceList';

interface RecentPlacesProps {
  places: readonly Place[];
  origin: GeoPoint | null;
  onSelect: (place: Place) => void;
}

export function RecentPlaces(props: RecentPlacesProps) {
  const { t } = useTranslation('location');
  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="metaStrong" color="textMuted" role="heading">
          {t('search.recent')}
        </AppText>
        <Touchable
          aria-label={t('search.clearRecentLabel')}
          onPress={clearRecentPlaces}
          style={styles.clearButton}
        >
          <AppText variant="metaStrong" color="accent">
            {t('search.clearRecent')}
          </AppText>
        </Touchable>
      </View>
      <PlaceList {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  clearButton: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
