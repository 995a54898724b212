import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/core/network';
import { useNow } from '@/core/useNow';
import { formatAge } from '@/i18n';

import { Notice } from './Notice';

interface OfflineNoticeProps {
  query: { dataUpdatedAt: number; isRefetchError: boolean; refetch: () => unknown };
  elevated?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says that the query's data is cached, while the device is offline or a refetch has failed. */
export function OfflineNotice({ query, elevated, style }: OfflineNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();
  if (isOnline && !query.isRefetchError) return null;
  return (
    <Notice
      icon={WifiOff}
      tone={elevated ? 'elevated' : 'neutral'}
      message={
        query.dataUpdatedAt
          ? t('offline.bannerWithAge', { age: formatAge(query.dataUpdatedAt, now) })
          : t('offline.banner')
      }
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
      style={style}
    />
  );
}
