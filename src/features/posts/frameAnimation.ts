import type { ViewStyle } from 'react-native';
import { interpolate } from 'react-native-reanimated';

import type { WindowFrame } from '@/core/routes';

/** Morphs a round thumbnail at `from` (progress 0) into a rectangle at `to` (progress 1). */
export function interpolateFrame(
  progress: number,
  from: WindowFrame,
  to: WindowFrame,
  endBorderRadius: number,
): Pick<ViewStyle, 'left' | 'top' | 'width' | 'height' | 'borderRadius'> {
  'worklet';
  return {
    left: interpolate(progress, [0, 1], [from.x, to.x]),
    top: interpolate(progress, [0, 1], [from.y, to.y]),
    width: interpolate(progress, [0, 1], [from.width, to.width]),
    height: interpolate(progress, [0, 1], [from.height, to.height]),
    borderRadius: interpolate(progress, [0, 1], [from.height / 2, endBorderRadius]),
  };
}

/** Returns the largest frame with the proportions of `size` that is centred inside `bounds`. */
export function fitFrame(
  size: { width: number; height: number },
  bounds: WindowFrame,
): WindowFrame {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}
