import { formatClockTime, formatDate, i18n } from '@/i18n';
import type { Business } from '@/services/businesses';
import type { ApiSchemas } from '@/services/types';

export type OpeningHours = ApiSchemas['OpeningHours'];
export type OpeningInterval = ApiSchemas['OpeningInterval'];
export type Weekday = keyof OpeningHours;

export const WEEKDAYS: readonly Weekday[] = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

export const MAX_INTERVALS_PER_DAY = 4;
export const ALL_DAY_INTERVAL: OpeningInterval = { open: '00:00', close: '00:00' };
export const DEFAULT_INTERVAL: OpeningInterval = { open: '09:00', close: '17:00' };

const DAY_MS = 24 * 3_600_000;
const SUGGESTED_BREAK_HOURS = 2;
const SUGGESTED_INTERVAL_HOURS = 3;

const t = i18n.getFixedT(null, 'business');

/** Places "HH:mm" on a date without a clock change, in the device's time zone. */
export function parseClockTime(time: string): Date {
  return new Date(2001, 0, 15, Number(time.slice(0, 2)), Number(time.slice(3)));
}

export function serializeClockTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map((part) => `${part}`.padStart(2, '0')).join(':');
}

function addHours(time: string, hourCount: number): string {
  const date = parseClockTime(time);
  date.setHours(date.getHours() + hourCount);
  return serializeClockTime(date);
}

export function suggestNextInterval(intervals: OpeningInterval[]): OpeningInterval {
  const lastInterval = intervals.at(-1);
  if (!lastInterval) return DEFAULT_INTERVAL;
  const open = addHours(lastInterval.close, SUGGESTED_BREAK_HOURS);
  return { open, close: addHours(open, SUGGESTED_INTERVAL_HOURS) };
}

export const closesNextDay = ({ open, close }: OpeningInterval): boolean => close <= open;

export function isAllDay(intervals: OpeningInterval[]): boolean {
  return (
    intervals.length === 1 &&
    intervals.every(({ open, close }) => open === '00:00' && close === open)
  );
}

export function hasOverlap(intervals: OpeningInterval[]): boolean {
  return intervals.some((earlier) =>
    intervals.some(
      (later) =>
        later !== earlier &&
        later.open >= earlier.open &&
        (closesNextDay(earlier) || later.open < earlier.close),
    ),
  );
}

/** Returns one line for each interval. */
export function describeDayHours(intervals: OpeningInterval[]): string[] {
  if (intervals.length === 0) return [t('hours.closed')];
  if (isAllDay(intervals)) return [t('hours.allDay')];
  return intervals.map(({ open, close }) =>
    t('hours.interval', {
      open: formatClockTime(parseClockTime(open)),
      close: formatClockTime(parseClockTime(close)),
    }),
  );
}

export function getWeekday(epochMs: number, timeZone: string): Weekday {
  return formatDate(epochMs, { weekday: 'long', timeZone }, 'en-US').toLowerCase() as Weekday;
}

/** Returns null for a business with no hours, and for a cached status that is out of date. */
export function describeOpenStatus(
  { openStatus, timeZone }: Pick<Business, 'openStatus' | 'timeZone'>,
  now: number,
): string | null {
  if (!openStatus) return null;
  if (!openStatus.changesAt) return t('status.alwaysOpen');
  const changesAt = Date.parse(openStatus.changesAt);
  if (changesAt <= now) return null;

  const weekday = getWeekday(changesAt, timeZone);
  const values = { time: formatClockTime(changesAt, timeZone), day: t(`weekdays.${weekday}`) };
  const isWithinDay = changesAt - now < DAY_MS;
  if (openStatus.isOpen) return t(isWithinDay ? 'status.openUntil' : 'status.openUntilDay', values);
  if (weekday !== getWeekday(now, timeZone)) return t('status.opensOnDay', values);
  return t(isWithinDay ? 'status.opensAt' : 'status.opensNextWeek', values);
}
