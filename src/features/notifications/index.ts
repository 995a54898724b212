import { InboxScreen } from './screens/InboxScreen';
import { InboxSettingsScreen } from './screens/InboxSettingsScreen';

export { InboxButton } from './components/InboxButton';
export { useNotificationUpdates } from './hooks/useNotificationUpdates';

export const notificationsScreens = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
  NotificationSettings: { screen: InboxSettingsScreen, linking: 'settings/notifications' },
};
