export { InboxButton } from './components/InboxButton';

export const notificationsScreens = {};
