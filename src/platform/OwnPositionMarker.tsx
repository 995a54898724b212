import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeoPoint } from '@/core/geo';
import { createThemedStyles, radii } from '@/core/theme';

import type { MapSurfaceComponent } from './map';

const HALO_SIZE = 44;
const DOT_SIZE = 18;

interface OwnPositionMarkerProps {
  Marker: MapSurfaceComponent['Marker'];
  point: GeoPoint;
}

/** Replaces the map's own location layer, which would track the device continuously. */
export const OwnPositionMarker = memo(function OwnPositionMarker({
  Marker,
  point,
}: OwnPositionMarkerProps) {
  const styles = useStyles();
  return (
    <Marker point={point} width={HALO_SIZE} height={HALO_SIZE}>
      <View testID="own-position" style={styles.frame}>
        <View style={styles.halo} />
        <View style={styles.dot} />
      </View>
    </Marker>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.full,
    backgroundColor: colors.unseen,
    opacity: 0.16,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onSolid,
    backgroundColor: colors.unseen,
  },
}));
