import type { ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { RemoteImage } from '@/components/ui';
import { durationsMs } from '@/core/theme';
import type { ApiSchemas } from '@/services/types';

interface ThumbnailImageProps extends Pick<ImageProps, 'onDisplay'> {
  photo: { id: string; thumbnailUrl: string };
}

export function ThumbnailImage({ photo, onDisplay }: ThumbnailImageProps) {
  return (
    <RemoteImage
      url={photo.thumbnailUrl}
      cacheKey={`${photo.id}:thumbnail`}
      onDisplay={onDisplay}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with a photo, over the thumbnail that is usually cached already. */
export function PostImage({ photo }: { photo: ApiSchemas['Photo'] }) {
  return (
    <>
      <ThumbnailImage photo={photo} />
      <RemoteImage
        url={photo.url}
        cacheKey={photo.id}
        alt={photo.altText}
        transition={durationsMs.fast}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
