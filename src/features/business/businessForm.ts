import type { FieldPath } from 'react-hook-form';
import * as z from 'zod/mini';

import type { GeoPoint } from '@/core/geo';
import { countCodePoints } from '@/core/text';
import { describeErrorCode, i18n } from '@/i18n';
import type { LocalPhoto } from '@/platform';
import type { Business, BusinessValues } from '@/services/businesses';

import { WEEKDAYS, type OpeningHours } from './openingHours';
import type { RegionChoice } from './regions';

const MAX_NAME_CODE_POINTS = 80;
const MAX_ADDRESS_CODE_POINTS = 200;
export const MAX_DIFFERENTIATOR_CODE_POINTS = 500;

export const SOCIAL_NETWORKS = ['instagram', 'facebook', 'tiktok'] as const;

export const CONTACT_FIELDS = ['whatsapp', 'phone', 'website', ...SOCIAL_NETWORKS] as const;

const TEXT_FIELDS = ['name', 'address', ...CONTACT_FIELDS, 'differentiator'] as const;

/** Null leaves the stored logo as it is. */
export type LogoChange = LocalPhoto | 'remove' | null;

const isRequired = z.refine<string>((text) => text.trim() !== '', {
  error: () => describeErrorCode('blank'),
});

const limitCodePoints = (maxCount: number) =>
  z.refine<string>((text) => countCodePoints(text) <= maxCount, {
    error: () => describeErrorCode('max_length'),
  });

// Only the server parses phone numbers and links, so that each format has one definition.
export const businessFormSchema = z.object({
  name: z.string().check(isRequired, limitCodePoints(MAX_NAME_CODE_POINTS)),
  address: z.string().check(isRequired, limitCodePoints(MAX_ADDRESS_CODE_POINTS)),
  point: z.custom<GeoPoint | null>((point) => point !== null, {
    error: () => i18n.t('business:editor.pointRequired'),
  }),
  /** Null follows the device. */
  region: z.custom<RegionChoice | null>(),
  hours: z.custom<OpeningHours>(),
  whatsapp: z.string(),
  phone: z.string(),
  website: z.string(),
  instagram: z.string(),
  facebook: z.string(),
  tiktok: z.string(),
  differentiator: z.string().check(limitCodePoints(MAX_DIFFERENTIATOR_CODE_POINTS)),
  logoChange: z.custom<LogoChange>(),
});

export type BusinessFormValues = z.infer<typeof businessFormSchema>;

export function toFormValues(business: Business | null): BusinessFormValues {
  const texts = Object.fromEntries(TEXT_FIELDS.map((name) => [name, business?.[name] ?? '']));
  const hours = Object.fromEntries(WEEKDAYS.map((day) => [day, business?.hours[day] ?? []]));
  return {
    ...(texts as Record<(typeof TEXT_FIELDS)[number], string>),
    point: business && { lat: business.lat, lng: business.lng },
    region: business && { countryCode: business.countryCode, timeZone: business.timeZone },
    hours: hours as OpeningHours,
    logoChange: null,
  };
}

export function toRequestValues(
  { point, region, logoChange: _logoChange, ...values }: BusinessFormValues,
  deviceRegion: RegionChoice,
): BusinessValues {
  if (!point) throw new Error('point is null, which businessFormSchema rejects.');
  return { ...values, ...point, ...(region ?? deviceRegion) };
}

/** Returns the form field that shows the server's error for `path`, such as `hours.monday.0.open`. */
export function getFormField(path: string): FieldPath<BusinessFormValues> | undefined {
  if (path === 'lat' || path === 'lng') return 'point';
  if (path === 'countryCode' || path === 'timeZone') return 'region';
  if (path.startsWith('hours')) return 'hours';
  return TEXT_FIELDS.find((name) => name === path);
}
