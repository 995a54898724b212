import { getCalendars } from 'expo-localization';

import type { GeoPoint } from '@/core/geo';
import type { DraftValues } from '@/services/drafts';
import type { ApiSchemas } from '@/services/types';

import type { DraftChoices } from './draftValues';

type Business = ApiSchemas['Business'];

/** What a draft would publish. Both the request and "What others will see" are built from it. */
export interface Publication {
  business: Business | null;
  canBeAnonymous: boolean;
  anonymous: boolean;
  locMode: DraftValues['locMode'];
  point: GeoPoint | null;
  isAtBusinessAddress: boolean;
  publishAt: string | null;
}

/** A draft keeps choices that do not apply to its current kind or author. This drops them. */
export function resolvePublication(
  values: DraftChoices,
  owner: { business: Business | null; isPro: boolean },
): Publication {
  const business = values.asBusiness && values.kind !== 'alert' ? owner.business : null;
  const canBeAnonymous = !business && values.kind !== 'event';
  const isAtBusinessAddress =
    !!business && (values.kind === 'balloon' || values.pointSource === 'device');
  return {
    business,
    canBeAnonymous,
    anonymous: canBeAnonymous && values.anonymous,
    locMode: business ? 'exact' : values.locMode,
    point: isAtBusinessAddress ? { lat: business.lat, lng: business.lng } : values.point,
    isAtBusinessAddress,
    publishAt: business && owner.isPro ? values.publishAt : null,
  };
}

function getEventDetails({ title, category, startsAt, endsAt, cost }: DraftValues) {
  return { title: title.trim(), category, startsAt, endsAt, cost: cost.trim() };
}

export function buildCreateRequest(
  values: DraftValues,
  { business, anonymous, locMode, publishAt, point }: Publication & { point: GeoPoint },
): ApiSchemas['CreatePostRequest'] {
  const { kind } = values;
  return {
    kind,
    text: values.text.trim(),
    lat: point.lat,
    lng: point.lng,
    locMode,
    anonymous,
    circleId: values.circleId,
    businessId: business?.id ?? null,
    publishAt,
    ...(kind === 'balloon' && {
      balloonType: values.balloonType,
      durationHours: business ? values.durationHours : null,
    }),
    ...(kind === 'alert' && { alertType: values.alertType }),
    ...(kind === 'event' && {
      event: {
        ...getEventDetails(values),
        timeZone: business?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC',
        repeatWeekly: !!business && values.repeatWeekly,
      },
    }),
  };
}

export function buildUpdateRequest(values: DraftValues): ApiSchemas['UpdatePostRequest'] {
  const { kind, publishAt } = values;
  return {
    text: values.text.trim(),
    ...(publishAt && { publishAt }),
    ...(kind === 'balloon' && {
      balloonType: values.balloonType,
      ...(publishAt && { durationHours: values.durationHours }),
    }),
    ...(kind === 'event' && {
      event: { ...getEventDetails(values), repeatWeekly: values.repeatWeekly },
    }),
  };
}
