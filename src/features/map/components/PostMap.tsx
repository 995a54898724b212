import Compass from 'lucide-react-native/icons/compass';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/ui';
import { getDistanceMeters, type GeoPoint } from '@/core/geo';
import { spacing, useAppTheme } from '@/core/theme';
import { useAreaUpdates } from '@/features/chat';
import { useViewerArea } from '@/features/location';
import { useAdapters, type ViewSize } from '@/platform';

import { useAreaSearch } from '../hooks/useAreaSearch';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapCircles } from '../hooks/useMapCircles';
import { useMapContent } from '../hooks/useMapContent';
import { useMarkerSelection } from '../hooks/useMarkerSelection';
import { formatRadius, METERS_PER_KILOMETER } from '../radius';
import { HeaderFade } from './HeaderFade';
import { HeatSpotSheet } from './HeatSpotSheet';
import { BOTTOM_BAR_HEIGHT, MapBottomBar } from './MapBottomBar';
import { MapFilterRow } from './MapFilterRow';
import { MapStatus } from './MapStatus';
import { MarkerLayer } from './MarkerLayer';
import { StackSheet } from './StackSheet';

interface PostMapProps {
  center: GeoPoint;
  radiusKm: number;
  /** Floats above the filter chips, and provides its own safe-area margin. */
  header?: ReactNode;
  /** Floats below the filter chips. */
  notice?: ReactNode;
  bottomInset?: number;
  /** Each new value moves the camera there, at street level. */
  focusPoint?: GeoPoint;
  /** Enables the Explore button of heat spots, and the banner beyond the radius. */
  onExplore?: (target: { center: GeoPoint; isHeatSpot?: boolean }) => void;
  onCreatePost?: () => void;
  onRecenter?: () => void;
  /** Further `MapSurface.Marker` elements. */
  children?: ReactNode;
}

/** The live map of one area with its controls. It fills its parent. */
export function PostMap({
  center,
  radiusKm,
  header,
  notice,
  bottomInset = 0,
  focusPoint,
  onExplore,
  onCreatePost,
  onRecenter,
  children,
}: PostMapProps) {
  const { t } = useTranslation('map');
  const { MapSurface } = useAdapters();
  const { scheme } = useAppTheme();
  const { position } = useViewerArea();

  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<ViewSize | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { width, height } = measuredSize ?? windowSize;
  const padding = useMemo(
    () => ({
      top: headerHeight,
      right: spacing.md,
      bottom: bottomInset + BOTTOM_BAR_HEIGHT,
      left: spacing.md,
    }),
    [headerHeight, bottomInset],
  );

  const { surfaceRef, camera, setCamera, showHome, zoomInOn } = useMapCamera({
    center,
    radiusKm,
    focusPoint,
    viewWidth: width,
  });
  const viewport = useMemo(
    () => ({ camera, size: { width, height }, padding }),
    [camera, width, height, padding],
  );

  const { query, postCount, markers, heatSpots } = useMapContent(
    useAreaSearch(center, radiusKm),
    viewport,
  );
  const circles = useMapCircles(center, radiusKm);
  const { heatSpot, stackedMarkers, selectMarker, clearSelection } = useMarkerSelection({
    markers,
    zoom: camera.zoom,
    zoomInOn,
  });
  useAreaUpdates(center, radiusKm);

  const isOutsideRadius =
    getDistanceMeters(center, camera.center) > radiusKm * METERS_PER_KILOMETER;
  const handleRecenter = () => {
    showHome();
    onRecenter?.();
  };

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredSize(layout)}
    >
      <MapSurface
        ref={surfaceRef}
        initialCamera={camera}
        colorScheme={scheme}
        padding={padding}
        ownPosition={position}
        circles={circles}
        onCameraIdle={setCamera}
        style={StyleSheet.absoluteFill}
      >
        {children}
        <MarkerLayer
          markers={markers}
          heatSpots={heatSpots}
          viewport={viewport}
          ownPosition={position}
          onPress={selectMarker}
        />
      </MapSurface>

      <View
        style={styles.header}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setHeaderHeight(layout.height)
        }
      >
        <HeaderFade />
        {header}
        <MapFilterRow />
      </View>
      <View style={styles.notices}>
        <MapStatus query={query} />
        {isOutsideRadius && onExplore ? (
          <Notice
            icon={Compass}
            tone="elevated"
            message={t('outsideRadius', { radius: formatRadius(radiusKm) })}
            action={{ label: t('explore'), onPress: () => onExplore({ center: camera.center }) }}
          />
        ) : (
          notice
        )}
      </View>
      <MapBottomBar
        radiusKm={radiusKm}
        postCount={postCount}
        bottomInset={bottomInset}
        onRecenter={handleRecenter}
        onCreatePost={onCreatePost}
      />

      {heatSpot && (
        <HeatSpotSheet
          count={heatSpot.count}
          distanceMeters={getDistanceMeters(center, heatSpot.point)}
          onExplore={onExplore && (() => onExplore({ center: heatSpot.point, isHeatSpot: true }))}
          onZoomIn={() => zoomInOn(heatSpot.point)}
          onClose={clearSelection}
        />
      )}
      {stackedMarkers.length > 0 && (
        <StackSheet markers={stackedMarkers} onClose={clearSelection} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: { gap: spacing.xs + spacing.xxs, pointerEvents: 'box-none' },
  notices: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
