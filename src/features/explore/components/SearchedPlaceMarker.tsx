import { View } from 'react-native';

import type { GeoPoint } from '@/core/geo';
import { createThemedStyles, radii } from '@/core/theme';
import { useAdapters } from '@/platform';

const MARKER_SIZE = 20;

export function SearchedPlaceMarker({ point, name }: { point: GeoPoint; name: string }) {
  const styles = useStyles();
  const { MapSurface } = useAdapters();
  return (
    <MapSurface.Marker
      point={point}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      accessibilityLabel={name}
    >
      <View style={styles.ring} />
    </MapSurface.Marker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    borderWidth: 5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
