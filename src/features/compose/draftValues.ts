import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { i18n } from '@/i18n';
import type { DraftPhoto, DraftValues } from '@/services/drafts';
import type { ApiSchemas } from '@/services/types';

import { BALLOON_LIFETIME_HOURS } from './postLimits';

type Post = ApiSchemas['Post'];

export type TypedField = 'text' | 'title' | 'cost';
/** The values that no keystroke changes. */
export type DraftChoices = Omit<DraftValues, TypedField>;

const DEFAULT_EVENT_START_HOUR = 18;
const DEFAULT_EVENT_DURATION_HOURS = 2;

export function createDraftValues(overrides: Partial<DraftValues> = {}): DraftValues {
  const startsAt = setHours(startOfTomorrow(), DEFAULT_EVENT_START_HOUR);
  return {
    kind: 'balloon',
    balloonType: 'notice',
    alertType: null,
    text: '',
    photos: [],
    coverPhotoId: null,
    anonymous: false,
    locMode: 'approx',
    point: null,
    pointSource: 'device',
    placeName: null,
    circleId: null,
    asBusiness: false,
    durationHours: BALLOON_LIFETIME_HOURS,
    publishAt: null,
    title: '',
    category: 'other',
    startsAt: startsAt.toISOString(),
    endsAt: addHours(startsAt, DEFAULT_EVENT_DURATION_HOURS).toISOString(),
    cost: '',
    repeatWeekly: false,
    ...overrides,
  };
}

/** The values that editing a post and duplicating it have in common. */
export function getPostContentValues(post: Post): Partial<DraftValues> {
  return {
    kind: post.kind,
    text: post.text,
    anonymous: post.anonymous,
    circleId: post.circle?.id ?? null,
    asBusiness: post.business !== null,
    ...(post.balloonType && {
      balloonType: post.balloonType,
      durationHours: differenceInHours(post.expiresAt, post.publishAt),
    }),
  };
}

export function createEditValues(post: Post): DraftValues {
  const { event } = post;
  return createDraftValues({
    ...getPostContentValues(post),
    alertType: post.alertType,
    photos: post.photos.map(({ id, altText, thumbnailUrl }) => ({ id, altText, thumbnailUrl })),
    coverPhotoId: post.coverPhotoId,
    publishAt: post.status === 'scheduled' ? post.publishAt : null,
    ...(event && {
      title: event.title,
      category: event.category,
      startsAt: event.startsAt,
      endsAt: event.endsAt,
      cost: event.cost,
      repeatWeekly: event.repeatWeekly,
    }),
  });
}

export function getAlertPrefill(alertType: DraftValues['alertType']): string {
  return alertType ? i18n.t(`compose:alert.prefills.${alertType}`) : '';
}

/** Whether the user wrote the text, as opposed to an alert type filling it in. */
export function hasOwnText({ text, alertType }: DraftValues): boolean {
  return text.trim() !== '' && text !== getAlertPrefill(alertType);
}

export function getDraftChoices(values: DraftValues): DraftChoices {
  const { text: _text, title: _title, cost: _cost, ...choices } = values;
  return choices;
}

export function hasDraftContent(values: DraftValues): boolean {
  return values.text.trim() !== '' || values.title.trim() !== '' || values.photos.length > 0;
}

export function getCoverPhoto({ photos, coverPhotoId }: DraftChoices): DraftPhoto | undefined {
  return photos.find((photo) => photo.id === coverPhotoId) ?? photos[0];
}
