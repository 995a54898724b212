import { Image, type ImageProps } from 'expo-image';

import { RemoteImage } from '@/components/ui';
import { useAdapters } from '@/platform';
import type { DraftPhoto } from '@/services/drafts';

export function DraftPhotoImage({
  photo,
  style,
}: {
  photo: DraftPhoto;
  style: ImageProps['style'];
}) {
  const { photoPicker } = useAdapters();
  if ('thumbnailUrl' in photo) return <RemoteImage url={photo.thumbnailUrl} style={style} />;
  return (
    <Image
      source={photoPicker.getPhotoUri(photo.file)}
      cachePolicy="none"
      accessibilityLabel=""
      style={style}
    />
  );
}
