import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';

import { getAuthorizationHeaders, useIsOnline } from '@/core/network';
import { onSignOut, useSessionStore } from '@/core/session';

onSignOut(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  /** A URL on the app's own server, which receives the viewer's token. */
  url: string;
  cacheKey?: string;
}

/** An image that the server may show only to the signed-in viewer. Decorative without `alt`. */
export function RemoteImage(props: RemoteImageProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const isOnline = useIsOnline();
  const accessToken = useSessionStore((session) => session.credentials?.accessToken);
  // The native loader never retries, so a failed image remounts with each new token or connection.
  const retryKey = hasFailed ? `${isOnline}:${accessToken}` : undefined;
  return <AuthorizedImage key={retryKey} {...props} onError={() => setHasFailed(true)} />;
}

function AuthorizedImage({
  url,
  cacheKey,
  alt = '',
  ...props
}: RemoteImageProps & Pick<ImageProps, 'onError'>) {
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
