import type { ApiSchemas } from '@/services/types';

import { DEVICE_POSITION } from '../fakes/createFakeAdapters';
import { buildUserSummary } from './account';

type Post = ApiSchemas['Post'];

export function getTimeInHours(hours: number): string {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}

export function buildPhoto(overrides: Partial<ApiSchemas['Photo']> = {}): ApiSchemas['Photo'] {
  const id = overrides.id ?? 'photo-1';
  return {
    id,
    url: `https://api.hereabouts.test/api/v1/photos/${id}`,
    thumbnailUrl: `https://api.hereabouts.test/api/v1/photos/${id}/thumbnail`,
    width: 1600,
    height: 1200,
    altText: '',
    isSeen: false,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  const id = overrides.id ?? 'post-1';
  return {
    id,
    kind: 'balloon',
    layer: 'posts',
    balloonType: 'question',
    alertType: null,
    text: 'Anyone know a good bike repair nearby?',
    displayLat: DEVICE_POSITION.lat + 0.002,
    displayLng: DEVICE_POSITION.lng,
    locMode: 'approx',
    anonymous: false,
    status: 'active',
    publishAt: getTimeInHours(-3),
    expiresAt: getTimeInHours(21),
    editedAt: null,
    author: buildUserSummary(),
    isOwner: false,
    threadId: id,
    replyCount: 0,
    heartsCount: 0,
    hasHeart: false,
    distanceMeters: 222,
    coverPhotoId: null,
    photos: [],
    business: null,
    circle: null,
    alert: null,
    event: null,
    ...overrides,
  };
}

export function buildAlertPost(
  overrides: Partial<Post> = {},
  alert: Partial<ApiSchemas['PostAlert']> = {},
): Post {
  return buildPost({
    kind: 'alert',
    layer: 'alerts',
    balloonType: null,
    alertType: 'traffic',
    text: 'Bridge Street is closed',
    expiresAt: getTimeInHours(9),
    alert: {
      seenCount: 0,
      goneCount: 0,
      viewerVote: null,
      lastConfirmedAt: null,
      resolvedAt: null,
      canRenew: false,
      ...alert,
    },
    ...overrides,
  });
}

export function buildEventPost(
  overrides: Partial<Post> = {},
  event: Partial<ApiSchemas['PostEvent']> = {},
): Post {
  const endsAt = event.endsAt ?? getTimeInHours(50);
  return buildPost({
    kind: 'event',
    layer: 'events',
    balloonType: null,
    locMode: 'exact',
    text: 'Bring a blanket.',
    expiresAt: endsAt,
    event: {
      title: 'Jazz in the park',
      category: 'music',
      startsAt: getTimeInHours(48),
      endsAt,
      timeZone: 'Europe/Madrid',
      cost: '',
      repeatWeekly: false,
      interestedCount: 0,
      goingCount: 0,
      viewerRsvp: null,
      ...event,
    },
    ...overrides,
  });
}
