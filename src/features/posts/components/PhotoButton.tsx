import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, View, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui';
import type { WindowFrame } from '@/core/routes';
import type { ApiSchemas } from '@/services/types';

import { useIsPhotoSeen } from '../stores/seenPhotos';
import { PhotoViewer } from './PhotoViewer';
import { PostImage } from './PostImage';
import { PostThumbnail } from './PostThumbnail';

interface PhotoButtonProps {
  photos: ApiSchemas['Photo'][];
  index: number;
  /** `cover` fills the size that `style` gives it. */
  variant?: 'thumbnail' | 'cover';
  style?: StyleProp<ViewStyle>;
}

/** One of a post's photos, which grows into the photo card when pressed. */
export function PhotoButton({ photos, index, variant = 'thumbnail', style }: PhotoButtonProps) {
  const { t } = useTranslation('posts');
  const buttonRef = useRef<View>(null);
  const [originFrame, setOriginFrame] = useState<WindowFrame | null>(null);
  const photo = photos[index];
  const isSeen = useIsPhotoSeen(photo ?? null);
  if (!photo) return null;

  const openViewer = () =>
    buttonRef.current?.measureInWindow((x, y, width, height) =>
      setOriginFrame({ x, y, width, height }),
    );
  const label = t(isSeen ? 'photo.open' : 'photo.openUnseen', {
    number: index + 1,
    total: photos.length,
  });
  return (
    <>
      <Touchable ref={buttonRef} aria-label={label} onPress={openViewer} style={style}>
        {variant === 'cover' ? <PostImage photo={photo} /> : <PostThumbnail photo={photo} />}
      </Touchable>
      {originFrame && (
        <PhotoViewer
          photos={photos}
          initialIndex={index}
          originFrame={originFrame}
          onClosed={() => setOriginFrame(null)}
        />
      )}
    </>
  );
}
