import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { unreadNotificationCountQuery } from '@/services/notifications';

export function InboxButton({ variant = 'elevated' }: { variant?: 'elevated' | 'plain' }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const isMember = useSessionUserId() !== null;
  const { data: count = 0 } = useQuery({ ...unreadNotificationCountQuery, enabled: isMember });
  return (
    <IconButton
      icon={Bell}
      variant={variant}
      label={count > 0 ? t('inbox.titleWithCount', { count }) : t('inbox.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
