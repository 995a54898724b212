import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapSurfaceProps, SurfaceMarkerProps } from '@/platform';

/**
 * Exposes its props and current `camera` on the host view `map-surface`. A test pans with
 * `fireEvent(surface, 'cameraIdle', camera, { isGesture: true })`.
 */
export function FakeMapSurface({ ref, children, onCameraIdle, ...props }: MapSurfaceProps) {
  const [camera, setCamera] = useState(props.initialCamera);
  const handleCameraIdle: MapSurfaceProps['onCameraIdle'] = (nextCamera, details) => {
    setCamera(nextCamera);
    onCameraIdle?.(nextCamera, details);
  };
  useImperativeHandle(ref, () => ({
    moveCamera: (change) => handleCameraIdle({ ...camera, ...change }, { isGesture: false }),
  }));

  const hostProps = { ...props, camera, onCameraIdle: handleCameraIdle };
  return (
    <View testID="map-surface" {...hostProps}>
      {children}
    </View>
  );
}

function FakeMarker({ width, height, accessibilityLabel, onPress, children }: SurfaceMarkerProps) {
  return (
    <Pressable
      testID="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onPress={() => onPress?.({ x: 0, y: 0, width, height })}
    >
      {children}
    </Pressable>
  );
}

FakeMapSurface.Marker = FakeMarker;
