import { useIsFocused } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Details,
  type MapPressEvent,
  type Point,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { GeoPoint } from '@/core/geo';
import { mapColors } from '@/core/theme';

import type { MapSurfaceProps, SurfaceCamera } from '../map';
import {
  CAMERA_ANIMATION_MS,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  ZERO_PADDING,
} from '../mapGeometry';
import { OwnPositionMarker } from '../OwnPositionMarker';
import { googleMapStyles } from './googleMapStyles';
import { convertToGeoPoint, convertToLatLng } from './mapCoordinates';
import { NativeMapMarker, WindowPointContext } from './NativeMapMarker';
import { NativeCircle, NativePolyline } from './NativeMapShapes';

function convertToNativeCamera({ center, zoom }: SurfaceCamera) {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function NativeMapSurface({
  ref,
  initialCamera,
  colorScheme,
  padding = ZERO_PADDING,
  isInteractive = true,
  ownPosition,
  circles,
  polylines,
  onCameraMoveStart,
  onCameraIdle,
  onPress,
  style,
  children,
}: MapSurfaceProps) {
  const containerRef = useRef<View>(null);
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef(initialCamera);
  const isReadyRef = useRef(false);
  const [nativeInitialCamera] = useState(() => convertToNativeCamera(initialCamera));
  const isMotionReduced = useReducedMotion();
  // Android detaches an unfocused screen. A map that is detached before it is ready never adds its
  // markers, so it is unmounted instead.
  const [isReady, setIsReady] = useState(false);
  const isMounted = useIsFocused() || isReady;

  useImperativeHandle(ref, () => ({
    moveCamera(change) {
      cameraRef.current = { ...cameraRef.current, ...change };
      if (!isReadyRef.current) return;
      const camera = convertToNativeCamera(cameraRef.current);
      if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
    },
  }));

  const restoreCamera = () => mapRef.current?.setCamera(convertToNativeCamera(cameraRef.current));

  // The native map drops camera commands that arrive before it is ready.
  const handleMapReady = () => {
    isReadyRef.current = true;
    setIsReady(true);
    restoreCamera();
  };

  const reportCamera = async ({ isGesture = false }: Details) => {
    // getCamera rejects if the native view was detached after the event.
    const camera = await mapRef.current?.getCamera().catch(() => null);
    if (camera?.zoom === undefined || !isReadyRef.current) return;
    cameraRef.current = { center: convertToGeoPoint(camera.center), zoom: camera.zoom };
    onCameraIdle?.(cameraRef.current, { isGesture });
  };

  // Android also reports a marker's press to the map.
  const handlePress = ({ nativeEvent }: MapPressEvent) => {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertToGeoPoint(nativeEvent.coordinate));
  };

  const getWindowPoint = useCallback(async (point: GeoPoint): Promise<Point | null> => {
    const mapPoint = await mapRef.current
      ?.pointForCoordinate(convertToLatLng(point))
      .catch(() => null);
    const container = containerRef.current;
    if (!mapPoint || !container) return null;
    return new Promise((resolve) =>
      container.measureInWindow((x, y) => resolve({ x: x + mapPoint.x, y: y + mapPoint.y })),
    );
  }, []);

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={[
        {
          backgroundColor: mapColors[colorScheme].land,
          pointerEvents: isInteractive ? 'auto' : 'none',
        },
        style,
      ]}
    >
      <WindowPointContext value={getWindowPoint}>
        {isMounted && (
          <MapView
            ref={mapRef}
            provider={PROVIDER_GOOGLE}
            initialCamera={nativeInitialCamera}
            customMapStyle={googleMapStyles[colorScheme]}
            userInterfaceStyle={colorScheme}
            mapPadding={padding}
            paddingAdjustmentBehavior="never"
            minZoomLevel={MIN_CAMERA_ZOOM}
            maxZoomLevel={MAX_CAMERA_ZOOM}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            rotateEnabled={false}
            pitchEnabled={false}
            moveOnMarkerPress={false}
            // iOS ignores moveOnMarkerPress, and starts to centre the marker.
            onMarkerPress={Platform.OS === 'ios' ? restoreCamera : undefined}
            poiClickEnabled={false}
            toolbarEnabled={false}
            showsCompass={false}
            showsIndoors={false}
            showsMyLocationButton={false}
            onMapReady={handleMapReady}
            onRegionChangeStart={() => onCameraMoveStart?.()}
            onRegionChangeComplete={(_region, details) => void reportCamera(details)}
            onPress={handlePress}
            style={StyleSheet.absoluteFill}
          >
            {circles?.map(({ id, ...circle }) => (
              <NativeCircle key={id} {...circle} />
            ))}
            {polylines?.map(({ id, ...polyline }) => (
              <NativePolyline key={id} {...polyline} />
            ))}
            {ownPosition && <OwnPositionMarker Marker={NativeMapMarker} point={ownPosition} />}
            {children}
          </MapView>
        )}
      </WindowPointContext>
    </View>
  );
}

NativeMapSurface.Marker = NativeMapMarker;
