import { formatRadius } from '@/features/map';
import { formatNumber, i18n } from '@/i18n';
import type { Circle } from '@/services/circles';

export function formatMemberCount(count: number): string {
  return i18n.t('circles:memberCount', { count, formattedCount: formatNumber(count) });
}

/** "12 members · 0.5 km zone" */
export function summarizeCircle({ memberCount, radiusKm }: Circle): string {
  return i18n.t('circles:summary', {
    members: formatMemberCount(memberCount),
    radius: formatRadius(radiusKm),
  });
}
