import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type CSSProperties,
  type MouseEvent,
} from 'react';
import { createPortal } from 'react-dom';

import type { SurfaceMarkerProps } from '@/platform';

export const MapLibreContext = createContext<MapLibreMap | null>(null);

// A button inherits centred text and a font that the phone's marker does not have.
const CONTENT_STYLE: CSSProperties = {
  all: 'unset',
  display: 'flex',
  flexDirection: 'column',
  overflow: 'hidden',
};

export function BrowserMapMarker({
  point: { lat, lng },
  width,
  height,
  anchorX = 0.5,
  anchorY = 0.5,
  zIndex = 0,
  accessibilityLabel,
  onPress,
  children,
}: SurfaceMarkerProps) {
  const map = use(MapLibreContext);
  const [element] = useState(() => document.createElement('div'));

  useLayoutEffect(() => {
    if (!map) return;
    const marker = new Marker({
      element,
      offset: [(0.5 - anchorX) * width, (0.5 - anchorY) * height],
    })
      .setLngLat({ lat, lng })
      .addTo(map);
    // MapLibre labels every marker as a button named "Map marker".
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.setProperty('z-index', String(zIndex));
    return () => void marker.remove();
  }, [map, element, lat, lng, anchorX, anchorY, width, height, zIndex]);

  const handleClick = ({ currentTarget }: MouseEvent) => {
    const { x, y } = currentTarget.getBoundingClientRect();
    onPress?.({ x, y, width, height });
  };

  const style = { ...CONTENT_STYLE, width, height };
  return createPortal(
    onPress ? (
      <button
        data-testid="map-marker"
        aria-label={accessibilityLabel}
        onClick={handleClick}
        style={{ ...style, cursor: 'pointer' }}
      >
        {children}
      </button>
    ) : (
      <div aria-hidden style={style}>
        {children}
      </div>
    ),
    element,
  );
}
