import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { createThemedStyles, radii } from '@/core/theme';
import { getPostAppearance } from '@/features/posts';
import type { SurfaceMarkerProps } from '@/platform';
import type { MapMarker } from '@/services/map';

import { BUBBLE_HEIGHT, GLYPH_INSET } from '../layout/markerMetrics';
import type { LabelPlacement } from '../layout/placeMarkers';
import { MarkerBubble } from './MarkerBubble';
import { MarkerGlyph } from './MarkerGlyph';
import { MarkerText } from './MarkerText';

const LOCK_BADGE_SIZE = 19;
const LOCK_ICON_SIZE = 10;

interface PostMarkerProps extends Pick<SurfaceMarkerProps, 'zIndex' | 'onPress'> {
  marker: MapMarker;
  point: GeoPoint;
  placement: LabelPlacement;
}

export function PostMarker({
  marker,
  placement: { label, tail },
  ...markerProps
}: PostMarkerProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const appearance = getPostAppearance(marker);
  const isBalloon = marker.kind === 'balloon';
  const isInCircle = marker.layer === 'circles';

  const descriptions = [
    t('marker.post', { kind: appearance.label, text: marker.label }),
    marker.status === 'resolved' && t('marker.resolved'),
    isInCircle && t('marker.inCircle'),
  ];
  const lockBadge = (
    <View style={styles.lockBadge}>
      <Icon icon={Lock} size={LOCK_ICON_SIZE} color="textInverse" />
    </View>
  );

  return (
    <MarkerBubble
      {...markerProps}
      accessibilityLabel={descriptions.filter(Boolean).join('. ')}
      maxWidth={label?.bubbleWidth ?? BUBBLE_HEIGHT}
      tail={tail ?? 'center'}
      fill={isBalloon ? 'surfaceElevated' : appearance.fill}
      isSquare={marker.kind === 'alert'}
      badge={isInCircle && lockBadge}
    >
      <View style={styles.glyph}>
        <MarkerGlyph marker={marker} />
      </View>
      {label && (
        <MarkerText
          lines={label.lines}
          color={isBalloon ? 'text' : appearance.content}
          isAlert={marker.kind === 'alert'}
        />
      )}
    </MarkerBubble>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  glyph: { marginHorizontal: GLYPH_INSET },
  lockBadge: {
    width: LOCK_BADGE_SIZE,
    height: LOCK_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.surfaceElevated,
    backgroundColor: colors.surfaceInverse,
  },
}));
