import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { getAuthorizationHeaders } from '@/core/network';
import { onSignOut } from '@/core/session';

onSignOut(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A URL on the app's own server, which receives the viewer's token. */
  url: string;
  cacheKey?: string;
}

/** An image that the server may show only to the signed-in viewer. Decorative without `alt`. */
export function RemoteImage({ url, cacheKey, alt = '', ...props }: RemoteImageProps) {
  const source = useMemo(
    () => ({ uri: url, cacheKey, headers: getAuthorizationHeaders() }),
    [url, cacheKey],
  );
  return (
    <Image
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      accessibilityLabel={alt}
      {...props}
    />
  );
}
