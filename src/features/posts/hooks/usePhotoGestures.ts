import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/core/theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 110;
/** A release is judged by where its velocity would carry the finger in this time. */
const PROJECTION_SECONDS = 0.15;
const TIMING = { duration: durationsMs.regular };

interface PhotoGestureOptions {
  index: number;
  photoCount: number;
  pageWidth: number;
  cardSize: { width: number; height: number };
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

export interface PhotoTransform {
  /** The fractional index of the photo in the centre. */
  page: SharedValue<number>;
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

/** Swipe sideways to page, swipe down to dismiss, pinch or double-tap to zoom. */
export function usePhotoGestures({
  index,
  photoCount,
  pageWidth,
  cardSize,
  onIndexChange,
  onDismiss,
}: PhotoGestureOptions) {
  const page = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragMode = useSharedValue<'move' | 'page' | 'dismiss' | null>(null);

  const resetZoom = () => {
    'worklet';
    scale.set(withTiming(1, TIMING));
    offsetX.set(withTiming(0, TIMING));
    offsetY.set(withTiming(0, TIMING));
  };

  const moveZoomedCard = (changeX: number, changeY: number) => {
    'worklet';
    const maxOffsetX = (cardSize.width * (scale.get() - 1)) / 2;
    const maxOffsetY = (cardSize.height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxOffsetY, maxOffsetY));
  };

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onStart(() => dragMode.set(scale.get() > 1 ? 'move' : null))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (dragMode.get() === null && (translationX !== 0 || translationY !== 0)) {
        dragMode.set(Math.abs(translationY) > Math.abs(translationX) ? 'dismiss' : 'page');
      }
      if (dragMode.get() === 'move') moveZoomedCard(changeX, changeY);
      else if (dragMode.get() === 'dismiss') offsetY.set(translationY);
      else page.set(clamp(index - translationX / pageWidth, -0.15, photoCount - 0.85));
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (dragMode.get() === 'dismiss') {
        resetZoom();
        if (translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE)
          scheduleOnRN(onDismiss);
      } else if (dragMode.get() === 'page') {
        const projectedPages = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
        const step = Math.abs(projectedPages) > 0.25 ? Math.sign(projectedPages) : 0;
        const nextIndex = clamp(index + step, 0, photoCount - 1);
        page.set(withTiming(nextIndex, TIMING));
        scheduleOnRN(onIndexChange, nextIndex);
      }
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveZoomedCard(0, 0);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      if (scale.get() > 1) resetZoom();
      else scale.set(withTiming(DOUBLE_TAP_SCALE, TIMING));
    });

  const showPhoto = (nextIndex: number) => {
    resetZoom();
    page.set(withTiming(nextIndex, TIMING));
    onIndexChange(nextIndex);
  };

  const transform: PhotoTransform = { page, scale, offsetX, offsetY };
  return { gesture: Gesture.Race(pinch, pan, doubleTap), transform, showPhoto, resetZoom };
}
