import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker, type Point } from 'react-native-maps';

import type { GeoPoint } from '@/core/geo';

import type { SurfaceMarkerProps } from '../map';
import { MarkerRedrawContext } from '../markerRedraw';
import { convertToLatLng } from './mapCoordinates';

type WindowPointResolver = (point: GeoPoint) => Promise<Point | null>;

export const WindowPointContext = createContext<WindowPointResolver>(() => Promise.resolve(null));

export function NativeMapMarker({
  point,
  width,
  height,
  anchorX = 0.5,
  anchorY = 0.5,
  zIndex = 0,
  accessibilityLabel,
  onPress,
  children,
}: SurfaceMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  const getWindowPoint = use(WindowPointContext);

  // The native views of a commit are mounted by the next frame.
  const scheduleRedraw = useCallback(() => {
    requestAnimationFrame(() => markerRef.current?.redraw());
  }, []);
  useEffect(scheduleRedraw, [scheduleRedraw, children]);

  const handlePress = async () => {
    const anchor = await getWindowPoint(point);
    if (anchor)
      onPress?.({ x: anchor.x - width * anchorX, y: anchor.y - height * anchorY, width, height });
  };

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(point)}
      anchor={{ x: anchorX, y: anchorY }}
      zIndex={zIndex}
      tracksViewChanges={false}
      tappable={!!onPress}
      stopPropagation
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? 'button' : 'image'}
      onPress={onPress && (() => void handlePress())}
    >
      <View
        collapsable={false}
        onLayout={scheduleRedraw}
        style={{ width, height, overflow: 'hidden' }}
      >
        <MarkerRedrawContext value={scheduleRedraw}>{children}</MarkerRedrawContext>
      </View>
    </Marker>
  );
}
