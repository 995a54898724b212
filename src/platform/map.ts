import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { GeoPoint } from '@/core/geo';
import type { WindowFrame } from '@/core/routes';

export interface SurfaceCamera {
  /** The coordinate at the centre of the area that `padding` leaves free. */
  center: GeoPoint;
  /** Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface SurfacePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface SurfaceCircle {
  id: string;
  center: GeoPoint;
  radiusMeters: number;
  strokeColor: string;
  fillColor?: string;
  isDashed?: boolean;
}

export interface SurfacePolyline {
  id: string;
  points: readonly GeoPoint[];
  strokeColor: string;
  isDashed?: boolean;
}

export interface SurfaceMarkerProps {
  point: GeoPoint;
  /** The phone rasterises `children` at `width` × `height` points and clips any overflow. */
  width: number;
  height: number;
  /** Fraction of `width` that lies on `point`. Defaults to 0.5. */
  anchorX?: number;
  /** Fraction of `height` that lies on `point`: 0.5 (the default) centres it, 1 stands on it. */
  anchorY?: number;
  zIndex?: number;
  accessibilityLabel?: string;
  /** The whole marker is one press target. */
  onPress?: (frame: WindowFrame) => void;
  children: ReactNode;
}

export interface MapSurfaceHandle {
  /** Animates unless the user has enabled reduced motion. An omitted field keeps its value. */
  moveCamera(camera: Partial<SurfaceCamera>): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapSurfaceHandle>;
  initialCamera: SurfaceCamera;
  colorScheme: 'light' | 'dark';
  /** The edges that controls cover. The provider's logo stays inside the remaining area. */
  padding?: SurfacePadding;
  /** False disables every gesture and lets touches reach the parent. Defaults to true. */
  isInteractive?: boolean;
  ownPosition?: GeoPoint | null;
  circles?: readonly SurfaceCircle[];
  polylines?: readonly SurfacePolyline[];
  onCameraMoveStart?: () => void;
  /** Called when the camera has stopped. `isGesture` is false after `moveCamera`. */
  onCameraIdle?: (camera: SurfaceCamera, details: { isGesture: boolean }) => void;
  /** Called for a press outside every marker. */
  onPress?: (point: GeoPoint) => void;
  style?: StyleProp<ViewStyle>;
  /** `MapSurface.Marker` elements, directly or inside other components. */
  children?: ReactNode;
}

/** A north-up map without rotation or tilt. */
export type MapSurfaceComponent = ComponentType<MapSurfaceProps> & {
  Marker: ComponentType<SurfaceMarkerProps>;
};
