import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import {
  Notice,
  OfflineNotice,
  QueryFallback,
  RowGroup,
  RowGroupsSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
  SwitchRow,
  useOpenSystemSettings,
} from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { GuestPrompt } from '@/features/auth';
import { useDirectMessagesEnabled } from '@/features/chat';
import type { InboxEntry, NotificationPreferences } from '@/services/notifications';

import { useNotificationPreferences } from '../hooks/useNotificationPreferences';
import { usePushRegistration } from '../hooks/usePushService';
import { NOTIFICATION_STYLES } from '../notificationStyles';

export function InboxSettingsScreen() {
  const { t } = useTranslation('notifications');
  const isMember = useSessionUserId() !== null;
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      {isMember ? (
        <PreferenceList />
      ) : (
        <GuestPrompt icon={Bell} title={t('inbox.guestTitle')} message={t('inbox.guestMessage')} />
      )}
    </Screen>
  );
}

function PreferenceList() {
  const { t } = useTranslation('notifications');
  const { query, changePreference } = useNotificationPreferences();
  const hasDirectMessages = useDirectMessagesEnabled();
  const preferences = query.data;
  if (!preferences) return <QueryFallback query={query} skeleton={<RowGroupsSkeleton />} />;

  const renderSwitch = (name: keyof NotificationPreferences, type: InboxEntry['type']) => (
    <SwitchRow
      icon={NOTIFICATION_STYLES[type].icon}
      label={t(`settings.types.${name}.label`)}
      description={t(`settings.types.${name}.description`)}
      value={preferences[name]}
      onValueChange={(isEnabled) => changePreference({ name, isEnabled })}
    />
  );
  return (
    <ScreenBody>
      <OfflineNotice query={query} />
      <PushNotice />
      <RowGroup title={t('settings.conversations')}>
        {renderSwitch('reply', 'reply')}
        {hasDirectMessages && renderSwitch('directMessage', 'direct_message')}
      </RowGroup>
      <RowGroup title={t('settings.places')}>
        {renderSwitch('sighting', 'sighting')}
        {renderSwitch('alertResolved', 'alert_resolved')}
        {renderSwitch('eventChange', 'event_change')}
        {renderSwitch('circlePost', 'circle_post')}
      </RowGroup>
      <RowGroup title={t('settings.account')} footer={t('settings.moderationFooter')}>
        {renderSwitch('moderation', 'moderation')}
      </RowGroup>
    </ScreenBody>
  );
}

function PushNotice() {
  const { t } = useTranslation(['notifications', 'common']);
  const openSystemSettings = useOpenSystemSettings();
  switch (usePushRegistration()) {
    case 'pending':
      return null;
    case 'unavailable':
      return <Notice icon={BellOff} message={t('settings.pushUnavailable')} />;
    case 'enabled':
      return <Notice icon={Bell} tone="success" message={t('settings.pushEnabled')} />;
    case 'failed':
      return <Notice icon={BellOff} tone="warning" message={t('settings.pushFailed')} />;
    case 'denied':
      return (
        <Notice
          icon={BellOff}
          tone="warning"
          message={t('settings.pushDenied')}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      );
  }
}
