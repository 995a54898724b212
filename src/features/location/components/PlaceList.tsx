import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';
import Droplets from 'lucide-react-native/icons/droplets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, ListRow, RowGroup } from '@/components/ui';
import { getDistanceMeters, type GeoPoint } from '@/core/geo';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { formatMeters } from '@/i18n';
import type { Place } from '@/services/geocoding';

import { getPlaceKey } from '../stores/recentPlacesStore';

const KIND_ICONS: Record<Place['kind'], LucideIcon> = {
  locality: Building,
  street: Signpost,
  park: Trees,
  water: Droplets,
  stop: TramFront,
  landmark: MapPin,
  address: House,
};

interface PlaceListProps {
  places: readonly Place[];
  origin: GeoPoint | null;
  onSelect: (place: Place) => void;
}

export function PlaceList({ places, origin, onSelect }: PlaceListProps) {
  const { t } = useTranslation('location');
  const styles = useStyles();

  return (
    <View style={styles.list}>
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={getPlaceKey(place)}
            label={place.name}
            description={[t(`kinds.${place.kind}`), place.locality].filter(Boolean).join(' · ')}
            leading={
              <View style={styles.iconTile}>
                <Icon icon={KIND_ICONS[place.kind]} color="accent" />
              </View>
            }
            trailing={
              origin && (
                <AppText variant="meta" color="textMuted">
                  {formatMeters(getDistanceMeters(origin, place))}
                </AppText>
              )
            }
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
      {places.some((place) => place.source === 'osm') && (
        <AppText variant="caption" color="textMuted" centered>
          {t('search.attribution')}
        </AppText>
      )}
      {places.some((place) => place.source === 'sample') && (
        <AppText variant="caption" color="textMuted" centered>
          {t('search.sampleData')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  iconTile: {
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.accentSurface,
  },
}));
