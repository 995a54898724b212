import { millisecondsInWeek } from 'date-fns/constants';

import type { GeoPoint } from '@/core/geo';
import {
  formatAge,
  formatClockTime,
  formatDate,
  formatDay,
  formatDayAndTime,
  formatTimeLeft,
  i18n,
} from '@/i18n';
import type { ApiSchemas } from '@/services/types';

type Post = ApiSchemas['Post'];
type PostEvent = ApiSchemas['PostEvent'];

export function getDisplayPoint(post: Pick<Post, 'displayLat' | 'displayLng'>): GeoPoint {
  return { lat: post.displayLat, lng: post.displayLng };
}

/** The status at `now`, which a cached post may have outlived. */
export function getCurrentStatus(post: Post, now: number): Post['status'] {
  return post.status !== 'hidden' && Date.parse(post.expiresAt) <= now ? 'expired' : post.status;
}

/** "9 h left", or what keeps the post off the map. */
export function describeLifetime(post: Post, now: number): string {
  const status = getCurrentStatus(post, now);
  if (status === 'active') return formatTimeLeft(post.expiresAt, now);
  return i18n.t(`posts:status.${status}`, { time: formatDayAndTime(post.publishAt) });
}

/** "Now", "Sat 7:30 PM" within a week, or the date. */
export function describeEventStart({ startsAt, endsAt, timeZone }: PostEvent, now: number): string {
  const delayMs = Date.parse(startsAt) - now;
  if (delayMs <= 0 && now < Date.parse(endsAt)) return i18n.t('posts:event.now');
  if (delayMs <= 0 || delayMs >= millisecondsInWeek) return formatDay(startsAt, timeZone);
  return `${formatDate(startsAt, { weekday: 'short', timeZone })} ${formatClockTime(startsAt, timeZone)}`;
}

/** The start and end, in the event's time zone. */
export function describeEventPeriod({ startsAt, endsAt, timeZone }: PostEvent): string {
  const isSingleDay = formatDay(startsAt, timeZone) === formatDay(endsAt, timeZone);
  const end = isSingleDay ? formatClockTime(endsAt, timeZone) : formatDayAndTime(endsAt, timeZone);
  return `${formatDayAndTime(startsAt, timeZone)} – ${end}`;
}

/** The last line of a post's card. */
export function summarizePost(post: Post, now: number): string {
  const { alert, event } = post;
  const isActive = getCurrentStatus(post, now) === 'active';
  if (isActive && event) {
    const going =
      event.goingCount > 0 && i18n.t('posts:event.goingSummary', { count: event.goingCount });
    return [event.cost || i18n.t('posts:event.free'), going].filter(Boolean).join(' · ');
  }
  if (isActive && alert?.lastConfirmedAt && alert.seenCount > 0) {
    return i18n.t('posts:alert.summary', {
      count: alert.seenCount,
      age: formatAge(alert.lastConfirmedAt, now),
    });
  }
  const authorName = post.anonymous
    ? i18n.t('posts:anonymous')
    : !post.business && post.author?.displayName;
  return [authorName, describeLifetime(post, now)].filter(Boolean).join(' · ');
}

/** A post's photos in display order: the cover, then the rest. */
export function orderPhotos({ photos, coverPhotoId }: Post): ApiSchemas['Photo'][] {
  return [
    ...photos.filter((photo) => photo.id === coverPhotoId),
    ...photos.filter((photo) => photo.id !== coverPhotoId),
  ];
}
