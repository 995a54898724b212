export const notificationsScreens = {};
