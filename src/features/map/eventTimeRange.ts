import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { AreaSearch } from '@/services/map';

export const TIME_FILTERS = ['any', 'today', 'weekend'] as const;

export type TimeFilter = (typeof TIME_FILTERS)[number];

const DAYS_FROM_MONDAY_TO_SATURDAY = 5;
const WEEKEND_LENGTH_DAYS = 2;

/** Whole days in the device's time zone. On a Sunday, the weekend is the one in progress. */
export function getEventTimeRange(
  timeFilter: TimeFilter,
  now: number,
): Pick<AreaSearch, 'eventsFrom' | 'eventsUntil'> {
  if (timeFilter === 'any') return {};
  const start =
    timeFilter === 'today'
      ? startOfDay(now)
      : addDays(startOfISOWeek(now), DAYS_FROM_MONDAY_TO_SATURDAY);
  const end = addDays(start, timeFilter === 'today' ? 1 : WEEKEND_LENGTH_DAYS);
  return { eventsFrom: start.toISOString(), eventsUntil: end.toISOString() };
}
