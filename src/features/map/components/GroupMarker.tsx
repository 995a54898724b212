import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { createThemedStyles, iconSizes, radii } from '@/core/theme';
import type { SurfaceMarkerProps } from '@/platform';

import { BUBBLE_HEIGHT, GLYPH_INSET, GLYPH_SIZE } from '../layout/markerMetrics';
import type { LabelPlacement } from '../layout/placeMarkers';
import { MarkerBubble } from './MarkerBubble';
import { MarkerText } from './MarkerText';

const MAX_SHOWN_COUNT = 999;

interface GroupMarkerProps extends Pick<SurfaceMarkerProps, 'zIndex' | 'onPress'> {
  point: GeoPoint;
  count: number;
  hasUrgentAlert: boolean;
  placement: LabelPlacement;
}

/** Posts that share a point, or that are too close to draw apart. */
export function GroupMarker({
  count,
  hasUrgentAlert,
  placement: { label, tail },
  ...markerProps
}: GroupMarkerProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <MarkerBubble
      {...markerProps}
      accessibilityLabel={t('marker.group', { count })}
      maxWidth={label?.bubbleWidth ?? BUBBLE_HEIGHT}
      tail={tail ?? 'center'}
      fill={hasUrgentAlert ? 'alertUrgent' : 'surfaceElevated'}
      isSquare={hasUrgentAlert}
    >
      <View style={[styles.content, !hasUrgentAlert && styles.disc]}>
        {hasUrgentAlert && <Icon icon={TriangleAlert} size={iconSizes.small} color="onSolid" />}
        <AppText
          variant={count < 100 && !hasUrgentAlert ? 'bodyStrong' : 'captionStrong'}
          color={hasUrgentAlert ? 'onSolid' : 'accent'}
          allowFontScaling={false}
        >
          {Math.min(count, MAX_SHOWN_COUNT)}
        </AppText>
      </View>
      {label && (
        <MarkerText
          lines={[label.lines.join(' '), t('marker.more', { count: count - 1 })]}
          color={hasUrgentAlert ? 'onSolid' : 'text'}
          lastLineColor={hasUrgentAlert ? 'onSolid' : 'textMuted'}
          isAlert={hasUrgentAlert}
        />
      )}
    </MarkerBubble>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    width: GLYPH_SIZE,
    height: GLYPH_SIZE,
    marginHorizontal: GLYPH_INSET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { borderRadius: radii.full, backgroundColor: colors.accentSurface },
}));
