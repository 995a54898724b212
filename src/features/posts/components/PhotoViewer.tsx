import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText, IconButton, Overlay, Touchable } from '@/components/ui';
import type { WindowFrame } from '@/core/routes';
import { createThemedStyles, durationsMs, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import type { ApiSchemas } from '@/services/types';

import { fitFrame } from '../frameAnimation';
import { usePhotoGestures } from '../hooks/usePhotoGestures';
import { markPhotoSeen } from '../stores/seenPhotos';
import { PhotoCard } from './PhotoCard';
import { PostThumbnail } from './PostThumbnail';

const HEADER_HEIGHT = 64;
const FOOTER_HEIGHT = 128;
// Under reduced motion the same progress drives a fade, so it must still run.
const OPEN_TIMING = {
  duration: durationsMs.regular,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface PhotoViewerProps {
  photos: ApiSchemas['Photo'][];
  initialIndex: number;
  originFrame: WindowFrame;
  /** Called once the card has shrunk back to `originFrame`. */
  onClosed: () => void;
}

export function PhotoViewer({ photos, initialIndex, originFrame, onClosed }: PhotoViewerProps) {
  const { t } = useTranslation(['posts', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const [index, setIndex] = useState(initialIndex);
  const currentPhoto = photos[index];
  const openProgress = useSharedValue(0);

  const cardBounds = {
    x: spacing.md,
    y: insets.top + HEADER_HEIGHT,
    width: width - 2 * spacing.md,
    height: height - insets.top - insets.bottom - HEADER_HEIGHT - FOOTER_HEIGHT,
  };
  const shrinkToOrigin = () =>
    openProgress.set(withTiming(0, OPEN_TIMING, () => scheduleOnRN(onClosed)));
  const { gesture, transform, showPhoto, resetZoom } = usePhotoGestures({
    index,
    photoCount: photos.length,
    pageWidth: width,
    cardSize: fitFrame(currentPhoto ?? cardBounds, cardBounds),
    onIndexChange: setIndex,
    onDismiss: shrinkToOrigin,
  });
  const closeViewer = () => {
    resetZoom();
    shrinkToOrigin();
  };

  useEffect(() => openProgress.set(withTiming(1, OPEN_TIMING)), [openProgress]);
  useEffect(() => {
    if (currentPhoto) markPhotoSeen(currentPhoto);
  }, [currentPhoto]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  return (
    <Overlay label={t('photo.viewer')} onRequestClose={closeViewer}>
      <StatusBar style="light" />
      <Animated.View style={[styles.backdrop, fadeStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.cards}>
          {photos.map((photo, photoIndex) => (
            <PhotoCard
              key={photo.id}
              photo={photo}
              index={photoIndex}
              isCurrent={photoIndex === index}
              originFrame={originFrame}
              cardFrame={fitFrame(photo, cardBounds)}
              pageWidth={width}
              openProgress={openProgress}
              transform={transform}
            />
          ))}
        </View>
      </GestureDetector>
      <Animated.View style={[styles.header, { top: insets.top + spacing.sm }, fadeStyle]}>
        <IconButton
          icon={X}
          label={t('common:close')}
          color="onSolid"
          onPress={closeViewer}
          style={styles.close}
        />
        <AppText variant="bodyStrong" color="onSolid" aria-live="polite">
          {t('photo.position', { number: index + 1, total: photos.length })}
        </AppText>
      </Animated.View>
      <Animated.View style={[styles.footer, { bottom: insets.bottom + spacing.lg }, fadeStyle]}>
        <AppText color="onSolid" centered numberOfLines={2}>
          {currentPhoto?.altText}
        </AppText>
        {photos.length > 1 && (
          <View role="tablist" style={styles.thumbnails}>
            {photos.map((photo, photoIndex) => (
              <Touchable
                key={photo.id}
                role="tab"
                aria-label={t('photo.show', { number: photoIndex + 1 })}
                aria-selected={photoIndex === index}
                onPress={() => showPhoto(photoIndex)}
                style={[styles.thumbnail, photoIndex === index && styles.currentThumbnail]}
              >
                <PostThumbnail photo={photo} size={MIN_TARGET_SIZE} />
              </Touchable>
            ))}
          </View>
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.photoBackdrop },
  cards: { flex: 1, overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  close: { backgroundColor: colors.photoScrim },
  footer: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.md },
  thumbnails: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  thumbnail: {
    padding: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  currentThumbnail: { borderColor: colors.onSolid },
}));
