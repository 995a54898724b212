import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/core/theme';

import { interpolateFrame } from '../frameAnimation';
import { useCoverHeight } from '../hooks/useCoverHeight';
import {
  setCoverTransition,
  useCoverTransition,
  type CoverTransition,
} from '../stores/coverTransition';
import { ThumbnailImage } from './PostImage';

const TIMING = { duration: durationsMs.regular, easing: Easing.out(Easing.cubic) };

/** Draws the moving cover above the navigator, so that it outlives both screens' fades. */
export function CoverTransitionHost() {
  const transition = useCoverTransition();
  if (!transition || transition.phase === 'open') return null;
  return <MovingCover key={transition.phase} transition={transition} />;
}

function MovingCover({ transition }: { transition: CoverTransition }) {
  const { markerFrame, phase, photo } = transition;
  const { width } = useSafeAreaFrame();
  const height = useCoverHeight();
  const progress = useSharedValue(phase === 'opening' ? 0 : 1);

  useEffect(() => {
    const isOpening = transition.phase === 'opening';
    const nextTransition: CoverTransition | null = isOpening
      ? { ...transition, phase: 'open' }
      : null;
    progress.set(
      withTiming(isOpening ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setCoverTransition, nextTransition);
      }),
    );
  }, [progress, transition]);

  const animatedStyle = useAnimatedStyle(() =>
    interpolateFrame(progress.get(), markerFrame, { x: 0, y: 0, width, height }, 0),
  );
  return (
    <Animated.View aria-hidden style={[styles.cover, animatedStyle]}>
      <ThumbnailImage photo={photo} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
