import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeoPoint } from '@/core/geo';
import { radii, useAppTheme, type ColorToken } from '@/core/theme';
import { useAdapters, type SurfaceMarkerProps } from '@/platform';

import { BUBBLE_HEIGHT, TAIL_HEIGHT } from '../layout/markerMetrics';
import { getTailOffset, type TailPosition } from '../layout/screenBoxes';

/** The marker's frame clips overflow, so it leaves room for the shadow and the badge. */
const FRAME_MARGIN = 8;
const FRAME_HEIGHT = BUBBLE_HEIGHT + TAIL_HEIGHT + 2 * FRAME_MARGIN;
const BUBBLE_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface MarkerBubbleProps extends Pick<
  SurfaceMarkerProps,
  'zIndex' | 'accessibilityLabel' | 'onPress'
> {
  point: GeoPoint;
  /** The bubble shrinks to its content, up to this width. */
  maxWidth: number;
  tail: TailPosition;
  fill: ColorToken;
  isSquare?: boolean;
  /** Drawn over the top right corner. */
  badge?: ReactNode;
  children: ReactNode;
}

/** A marker whose tail touches `point`. */
export function MarkerBubble({
  maxWidth,
  tail,
  fill,
  isSquare,
  badge,
  children,
  ...markerProps
}: MarkerBubbleProps) {
  const { MapSurface } = useAdapters();
  const { colors, shadows } = useAppTheme();
  const frameWidth = maxWidth + 2 * FRAME_MARGIN;
  const tailX = FRAME_MARGIN + getTailOffset(maxWidth, tail);
  const surface = { backgroundColor: colors[fill], boxShadow: shadows.marker };
  return (
    <MapSurface.Marker
      {...markerProps}
      width={frameWidth}
      height={FRAME_HEIGHT}
      anchorX={tailX / frameWidth}
      anchorY={1 - FRAME_MARGIN / FRAME_HEIGHT}
    >
      <View style={[styles.frame, { alignItems: BUBBLE_ALIGNMENTS[tail] }]}>
        <View
          style={[
            styles.bubble,
            surface,
            { maxWidth, borderRadius: isSquare ? radii.tag : radii.full },
          ]}
        >
          {children}
          {badge && <View style={styles.badge}>{badge}</View>}
        </View>
        <View style={[styles.tail, { left: tailX - TAIL_HEIGHT, borderTopColor: colors[fill] }]} />
      </View>
    </MapSurface.Marker>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, padding: FRAME_MARGIN },
  bubble: {
    minWidth: BUBBLE_HEIGHT,
    height: BUBBLE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -5, right: -5 },
  tail: {
    position: 'absolute',
    // The overlap closes the gap under a round bubble's curve.
    top: FRAME_MARGIN + BUBBLE_HEIGHT - 2,
    borderTopWidth: TAIL_HEIGHT + 2,
    borderLeftWidth: TAIL_HEIGHT,
    borderRightWidth: TAIL_HEIGHT,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
