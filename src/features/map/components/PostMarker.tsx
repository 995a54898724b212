import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { createThemedStyles, radii } from '@/core/theme';
import { getPostAppearance } from '@/features/posts';
import type { SurfaceMarkerProps } from '@/platform';
import type { MapMarker } from '@/services/map';

import {
  BUBBLE_HEIGHT,
  GLYPH_INSET,
  LABEL_END_PADDING,
  LABEL_GAP,
  measureLabel,
} from '../layout/markerMetrics';
import type { TailPosition } from '../layout/screenBoxes';
import { MarkerBubble } from './MarkerBubble';
import { MarkerGlyph } from './MarkerGlyph';

const LOCK_BADGE_SIZE = 19;
const LOCK_ICON_SIZE = 10;

interface PostMarkerProps extends Pick<SurfaceMarkerProps, 'zIndex' | 'onPress'> {
  marker: MapMarker;
  point: GeoPoint;
  /** Null shows the glyph without the label. */
  labelTail: TailPosition | null;
}

export function PostMarker({ marker, labelTail, ...markerProps }: PostMarkerProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const appearance = getPostAppearance(marker);
  const { lines, bubbleWidth } = measureLabel(marker);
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
      maxWidth={labelTail ? bubbleWidth : BUBBLE_HEIGHT}
      tail={labelTail ?? 'center'}
      fill={isBalloon ? 'surfaceElevated' : appearance.fill}
      isSquare={marker.kind === 'alert'}
      badge={isInCircle && lockBadge}
    >
      <View style={styles.glyph}>
        <MarkerGlyph marker={marker} />
      </View>
      {labelTail && (
        <View style={[styles.label, marker.kind === 'alert' && styles.alertLabel]}>
          {lines.map((line, index) => (
            <AppText
              key={index}
              variant="captionStrong"
              color={isBalloon ? 'text' : appearance.content}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.line}
            >
              {line}
            </AppText>
          ))}
        </View>
      )}
    </MarkerBubble>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  glyph: { marginHorizontal: GLYPH_INSET },
  label: { flexShrink: 1, marginLeft: LABEL_GAP - GLYPH_INSET, marginRight: LABEL_END_PADDING },
  // An alert's icon has no visible disc, so its text moves closer.
  alertLabel: { marginLeft: -GLYPH_INSET },
  line: { lineHeight: 15 },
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
