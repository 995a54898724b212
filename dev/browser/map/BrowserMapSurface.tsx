import 'maplibre-gl/dist/maplibre-gl.css';

import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type MapLibreEvent,
  type MapMouseEvent,
} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { mapColors } from '@/core/theme';
import {
  CAMERA_ANIMATION_MS,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  ZERO_PADDING,
  type MapSurfaceProps,
} from '@/platform';
import { OwnPositionMarker } from '@/platform/OwnPositionMarker';

import { BrowserMapMarker, MapLibreContext } from './BrowserMapMarker';
import { buildShapeFeatures, SHAPE_SOURCE_ID } from './shapeLayers';
import { buildStreetMapStyle, getStreetFeatures, STREET_SOURCE_ID } from './streetMap';

// MapLibre's tiles are 512 points wide, so its zoom levels are one below the interface's.
const ZOOM_OFFSET = 1;

export function BrowserMapSurface({
  ref,
  initialCamera,
  colorScheme,
  padding: { top, right, bottom, left } = ZERO_PADDING,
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
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [styleVersion, setStyleVersion] = useState(0);

  const handleMoveStart = useEffectEvent(() => onCameraMoveStart?.());
  const handleMoveEnd = useEffectEvent(({ target, originalEvent }: MapLibreEvent) => {
    const { lat, lng } = target.getCenter().wrap();
    onCameraIdle?.(
      { center: { lat, lng }, zoom: target.getZoom() + ZOOM_OFFSET },
      { isGesture: !!originalEvent },
    );
  });
  const handleClick = useEffectEvent(({ target, originalEvent, lngLat }: MapMouseEvent) => {
    const { lat, lng } = lngLat.wrap();
    if (originalEvent.target === target.getCanvas()) onPress?.({ lat, lng });
  });
  const createMap = useEffectEvent((container: HTMLElement) =>
    new MapLibreMap({
      container,
      center: initialCamera.center,
      zoom: initialCamera.zoom - ZOOM_OFFSET,
      minZoom: MIN_CAMERA_ZOOM - ZOOM_OFFSET,
      maxZoom: MAX_CAMERA_ZOOM - ZOOM_OFFSET,
      maxPitch: 0,
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
    }).setPadding({ top, right, bottom, left }),
  );

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const newMap = createMap(container);
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.on('movestart', () => handleMoveStart());
    newMap.on('moveend', (event) => handleMoveEnd(event));
    newMap.on('click', (event) => handleClick(event));
    newMap.on('style.load', () => setStyleVersion((version) => version + 1));
    // Screenshots wait until no map has aria-busy="true".
    newMap.on('dataloading', () => container.setAttribute('aria-busy', 'true'));
    newMap.on('idle', () => container.setAttribute('aria-busy', 'false'));
    mapRef.current = newMap;
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.getContainer().setAttribute('aria-busy', 'true');
    map?.setStyle(buildStreetMapStyle(colorScheme), { diff: false });
  }, [map, colorScheme]);

  useEffect(() => {
    map?.setPadding({ top, right, bottom, left });
  }, [map, top, right, bottom, left]);

  useEffect(() => {
    if (!map || styleVersion === 0) return;
    let shownFeatures: unknown;
    const showStreets = () => {
      const features = getStreetFeatures(map.getBounds());
      if (features !== shownFeatures)
        map.getSource<GeoJSONSource>(STREET_SOURCE_ID)?.setData(features);
      shownFeatures = features;
    };
    showStreets();
    return map.on('moveend', showStreets).unsubscribe;
  }, [map, styleVersion]);

  useEffect(() => {
    if (styleVersion > 0)
      map
        ?.getSource<GeoJSONSource>(SHAPE_SOURCE_ID)
        ?.setData(buildShapeFeatures(circles, polylines));
  }, [map, styleVersion, circles, polylines]);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom }) {
      mapRef.current?.easeTo({
        ...(center && { center }),
        ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
        duration: CAMERA_ANIMATION_MS,
      });
    },
  }));

  return (
    <View style={[{ backgroundColor: mapColors[colorScheme].land }, style]}>
      <div
        ref={containerRef}
        data-testid="map-surface"
        aria-busy
        inert={!isInteractive}
        style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
      />
      <MapLibreContext value={map}>
        {ownPosition && <OwnPositionMarker Marker={BrowserMapMarker} point={ownPosition} />}
        {children}
      </MapLibreContext>
    </View>
  );
}

BrowserMapSurface.Marker = BrowserMapMarker;
