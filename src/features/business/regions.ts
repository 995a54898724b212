import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '@/i18n';
import type { Business, BusinessRegion } from '@/services/businesses';

export type RegionChoice = Pick<Business, 'countryCode' | 'timeZone'>;

const FALLBACK_COUNTRY_CODE = 'US';

/** The time zone says where a phone is, while its locale often names another country. */
export function getDeviceRegion(regions: BusinessRegion[]): RegionChoice {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const countryCode =
    regions.find((region) => region.timeZone === timeZone)?.countryCode ??
    getLocales()[0].regionCode ??
    FALLBACK_COUNTRY_CODE;
  return { countryCode, timeZone };
}

/** "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function searchRegions(regions: BusinessRegion[], query: string): BusinessRegion[] {
  const words = foldText(query).split(/[\s,]+/);
  return regions.filter(({ countryName, countryCode, timeZone, callingCode }) => {
    const text = foldText(`${countryName} ${countryCode} ${timeZone} +${callingCode}`);
    return words.every((word) => text.includes(word));
  });
}

export function describeRegion({ callingCode, timeZone }: BusinessRegion): string {
  return i18n.t('business:editor.regionDetails', { callingCode, city: getTimeZoneCity(timeZone) });
}
