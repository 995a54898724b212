import type { TFunction } from 'i18next';

import { formatDayAndTime } from '@/i18n';
import type { InboxEntry } from '@/services/notifications';

export interface InboxEntryText {
  title: string;
  body: string | null;
  /** A quieter third line. */
  context?: string | null;
}

export function describeInboxEntry(
  entry: InboxEntry,
  t: TFunction<'notifications'>,
): InboxEntryText {
  const { type, action, postTitle, messageText } = entry;
  const postSummary = postTitle ?? t('entry.postEnded');
  const time = entry.eventStartsAt && formatDayAndTime(entry.eventStartsAt);
  const name = entry.actor?.displayName ?? t(type === 'reply' ? 'entry.author' : 'entry.someone');

  switch (type) {
    case 'reply':
      return {
        title: t('entry.reply', { name }),
        body: messageText,
        context: t('entry.replyContext', { title: postTitle }),
      };
    case 'direct_message':
      return { title: t('entry.direct_message', { name }), body: messageText };
    case 'sighting':
    case 'alert_resolved':
      return { title: t(`entry.${type}`), body: postSummary };
    case 'circle_post':
      return {
        title: t('entry.circle_post', { name, circle: entry.circleName }),
        body: postSummary,
      };
    case 'event_change':
      return action === 'event_cancelled'
        ? { title: t('entry.event_cancelled'), body: t('entry.cancelledBody', { time }) }
        : {
            title: t('entry.event_rescheduled'),
            body: postSummary,
            context: t('entry.rescheduledContext', { time }),
          };
    case 'moderation':
      return {
        title: action ? t(`entry.${action}`) : t('settings.types.moderation.label'),
        body: entry.reason && t('entry.reason', { reason: entry.reason }),
        context: postTitle,
      };
  }
}
