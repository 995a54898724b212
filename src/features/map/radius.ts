import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/features/location';
import { formatNumber, i18n } from '@/i18n';

export const METERS_PER_KILOMETER = 1000;

/** Finer at the short end, where most people browse. */
export const RADIUS_STEPS_KM = [MIN_RADIUS_KM, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 9, MAX_RADIUS_KM];

const WIDER_RADII_KM = [2, 5, MAX_RADIUS_KM];

export function findWiderRadiusKm(radiusKm: number): number | undefined {
  return WIDER_RADII_KM.find((widerRadiusKm) => widerRadiusKm > radiusKm);
}

export function formatRadius(radiusKm: number): string {
  return i18n.t('units.kilometers', { value: formatNumber(radiusKm) });
}
