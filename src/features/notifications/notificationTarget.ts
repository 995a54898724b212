import type { NavigationProp } from '@react-navigation/native';

import type { StackRoutes } from '@/core/routes';

/** The ids in an inbox entry or a push message. */
export interface NotificationTarget {
  threadId?: string | null;
  postId?: string | null;
  circleId?: string | null;
}

export const hasTarget = ({ threadId, postId, circleId }: NotificationTarget): boolean =>
  !!(threadId ?? postId ?? circleId);

/** Opens the most specific screen that `target` names, or the inbox if it names none. */
export function openNotificationTarget(
  navigation: Pick<NavigationProp<StackRoutes>, 'navigate'>,
  { threadId, postId, circleId }: NotificationTarget,
): void {
  if (threadId) navigation.navigate('Conversation', { threadId });
  else if (postId) navigation.navigate('PostDetail', { postId });
  else if (circleId) navigation.navigate('CircleDetail', { circleId });
  else navigation.navigate('Inbox');
}
