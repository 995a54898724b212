import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import type { GeoPoint } from '@/core/geo';
import { createThemedStyles, mapColors, radii, typography, useAppTheme } from '@/core/theme';

import { useAdapters } from './AdaptersProvider';
import type { MapSurfaceHandle, SurfacePadding } from './map';
import { getCameraForPoints, getCircleRing, type ViewSize } from './mapGeometry';

const MAX_PREVIEW_ZOOM = 16;
const CONTENT_FILL_RATIO = 0.72;
const POINT_MARKER_SIZE = 40;
const POINT_DOT_SIZE = 20;
const TRAIL_PIN_SIZE = 26;
const MAX_TRAIL_PIN_COUNT = 30;
const AREA_FILL_ALPHA_HEX = '2e';

interface MapPreviewProps {
  point: GeoPoint;
  accessibilityLabel: string;
  /** Draws the area around `point` instead of a dot. */
  radiusMeters?: number;
  isDashed?: boolean;
  /** Numbered pins in time order, joined by a dashed line that starts at `point`. */
  trail?: readonly GeoPoint[];
  /** A `#rrggbb` colour for the dot or the area. */
  color?: string;
  /** Replaces the dot, within 40 × 40 points. */
  marker?: ReactNode;
  /** Edges that other views cover. The content and Google's logo stay clear of them. */
  padding?: SurfacePadding;
  style?: StyleProp<ViewStyle>;
}

/** A static map that fits a point, an area or a trail into the size that `style` gives it. */
export function MapPreview({ accessibilityLabel, style, ...content }: MapPreviewProps) {
  const styles = useStyles();
  const [size, setSize] = useState<ViewSize | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.frame, style]}
    >
      {size && <FittedMap {...content} size={size} />}
    </View>
  );
}

type FittedMapProps = Omit<MapPreviewProps, 'accessibilityLabel' | 'style'> & { size: ViewSize };

function FittedMap({
  point,
  radiusMeters,
  isDashed,
  trail = [],
  color,
  marker,
  padding,
  size,
}: FittedMapProps) {
  const { MapSurface } = useAdapters();
  const { scheme, colors } = useAppTheme();
  const styles = useStyles();
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const strokeColor = color ?? colors.brand;
  const freeHeight = size.height - (padding?.top ?? 0) - (padding?.bottom ?? 0);

  const {
    center: { lat, lng },
    zoom,
  } = getCameraForPoints(
    point,
    [...(radiusMeters ? getCircleRing(point, radiusMeters) : []), ...trail],
    { width: size.width * CONTENT_FILL_RATIO, height: freeHeight * CONTENT_FILL_RATIO },
    MAX_PREVIEW_ZOOM,
  );
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
  useEffect(() => surfaceRef.current?.moveCamera(camera), [camera]);

  const fillColor = strokeColor + AREA_FILL_ALPHA_HEX;
  const trailPins = trail.map((pinPoint, index) => ({ pinPoint, pinNumber: index + 1 }));
  return (
    <MapSurface
      ref={surfaceRef}
      initialCamera={camera}
      colorScheme={scheme}
      isInteractive={false}
      padding={padding}
      circles={
        radiusMeters
          ? [{ id: 'area', center: point, radiusMeters, strokeColor, fillColor, isDashed }]
          : []
      }
      polylines={
        trail.length > 0
          ? [{ id: 'trail', points: [point, ...trail], strokeColor: colors.text, isDashed: true }]
          : []
      }
      style={StyleSheet.absoluteFill}
    >
      {(marker || !radiusMeters) && (
        <MapSurface.Marker point={point} width={POINT_MARKER_SIZE} height={POINT_MARKER_SIZE}>
          <View style={styles.pointMarker}>
            {marker ?? <View style={[styles.pointDot, { backgroundColor: strokeColor }]} />}
          </View>
        </MapSurface.Marker>
      )}
      {trailPins.slice(-MAX_TRAIL_PIN_COUNT).map(({ pinPoint, pinNumber }) => (
        <MapSurface.Marker
          key={pinNumber}
          point={pinPoint}
          width={TRAIL_PIN_SIZE}
          height={TRAIL_PIN_SIZE}
          zIndex={pinNumber}
        >
          <View style={styles.trailPin}>
            <Text allowFontScaling={false} style={styles.trailNumber}>
              {pinNumber}
            </Text>
          </View>
        </MapSurface.Marker>
      ))}
    </MapSurface>
  );
}

const useStyles = createThemedStyles(({ scheme, colors, shadows }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: mapColors[scheme].land },
  pointMarker: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pointDot: {
    width: POINT_DOT_SIZE,
    height: POINT_DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onSolid,
    boxShadow: shadows.floating,
  },
  trailPin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onSolid,
    backgroundColor: colors.alertCaution,
  },
  trailNumber: { ...typography.captionStrong, color: colors.onBright },
}));
