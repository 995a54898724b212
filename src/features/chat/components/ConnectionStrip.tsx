import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui';
import { useIsOnline, useSocketState } from '@/core/network';
import { spacing } from '@/core/theme';
import { realtimeSocket } from '@/services/realtime';

// One closed connection is routine: it happens whenever the access token expires.
const MIN_REPORTED_FAILURE_COUNT = 2;

export function ConnectionStrip() {
  const { t } = useTranslation(['chat', 'common']);
  const isOnline = useIsOnline();
  const isReconnecting = useSocketState(
    ({ connectionId, failureCount }) =>
      connectionId === null && failureCount >= MIN_REPORTED_FAILURE_COUNT,
  );
  if (!isOnline) {
    return <Notice icon={WifiOff} message={t('connection.offline')} style={styles.strip} />;
  }
  if (!isReconnecting) return null;
  return (
    <Notice
      icon={RefreshCw}
      tone="warning"
      message={t('connection.reconnecting')}
      action={{ label: t('common:retry'), onPress: () => realtimeSocket.reconnect() }}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({ strip: { borderRadius: 0, paddingHorizontal: spacing.lg } });
