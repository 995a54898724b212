import { Image, type ImageProps } from 'expo-image';

import { RemoteImage } from '@/components/ui';
import type { DraftPhoto } from '@/services/drafts';

export function DraftPhotoImage({
  photo,
  style,
}: {
  photo: DraftPhoto;
  style: ImageProps['style'];
}) {
  if ('thumbnailUrl' in photo) return <RemoteImage url={photo.thumbnailUrl} style={style} />;
  return <Image source={photo.file.uri} cachePolicy="none" accessibilityLabel="" style={style} />;
}
