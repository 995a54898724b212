import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { GeoPoint } from '@/core/geo';
import { useAdapters } from '@/platform';

/** Returns a function that opens a URL in another app, and says so when none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  return (url) => {
    Linking.openURL(url).catch(() => toast.show({ tone: 'error', title: t('linkFailed') }));
  };
}

export function getDirectionsUrl({ lat, lng }: GeoPoint): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
