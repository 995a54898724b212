import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { WindowFrame } from '@/core/routes';
import { radii } from '@/core/theme';
import type { ApiSchemas } from '@/services/types';

import { interpolateFrame } from '../frameAnimation';
import type { PhotoTransform } from '../hooks/usePhotoGestures';
import { PostImage } from './PostImage';

interface PhotoCardProps {
  photo: ApiSchemas['Photo'];
  index: number;
  isCurrent: boolean;
  originFrame: WindowFrame;
  cardFrame: WindowFrame;
  pageWidth: number;
  /** 0 at the thumbnail, 1 when the card is open. */
  openProgress: SharedValue<number>;
  transform: PhotoTransform;
}

export function PhotoCard({
  photo,
  index,
  isCurrent,
  originFrame,
  cardFrame,
  pageWidth,
  openProgress,
  transform: { page, scale, offsetX, offsetY },
}: PhotoCardProps) {
  const hasReducedMotion = useReducedMotion();
  const isMorphing = isCurrent && !hasReducedMotion;
  const animatedStyle = useAnimatedStyle(() => ({
    ...interpolateFrame(isMorphing ? openProgress.get() : 1, originFrame, cardFrame, radii.sheet),
    opacity: isMorphing ? 1 : openProgress.get(),
    transform: [
      { translateX: (index - page.get()) * pageWidth + (isCurrent ? offsetX.get() : 0) },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.card, animatedStyle]}>
      <PostImage photo={photo} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
