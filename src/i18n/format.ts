import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from './instance';

type DateInput = Date | string | number;

const deviceLocale = getLocales()[0].languageTag;
const uses24HourClock = getCalendars()[0].uses24hourClock;

const numberFormat = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 });
const dateFormats = new Map<string, Intl.DateTimeFormat>();

const CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  hour: 'numeric',
  minute: '2-digit',
  ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
};

/** Hermes rejects a `timeZone` that the system does not list. The device's zone replaces it. */
function createDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    const { timeZone: _timeZone, ...otherOptions } = options;
    return new Intl.DateTimeFormat(locale, otherOptions);
  }
}

/** Formatters are cached because Hermes builds them slowly. */
export function formatDate(
  date: DateInput,
  options: Intl.DateTimeFormatOptions,
  locale = deviceLocale,
): string {
  const cacheKey = JSON.stringify([locale, options]);
  const dateFormat = dateFormats.get(cacheKey) ?? createDateFormat(locale, options);
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(new Date(date));
}

/** "7:30 PM", in `timeZone` or the device's. */
export function formatClockTime(date: DateInput, timeZone?: string): string {
  return formatDate(date, { ...CLOCK_OPTIONS, ...(timeZone && { timeZone }) });
}

/** "Sat, Jan 16", in `timeZone` or the device's. */
export function formatDay(date: DateInput, timeZone?: string): string {
  return formatDate(date, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    ...(timeZone && { timeZone }),
  });
}

/** "Sat, Jan 16, 7:30 PM", in `timeZone` or the device's. */
export function formatDayAndTime(date: DateInput, timeZone?: string): string {
  return `${formatDay(date, timeZone)}, ${formatClockTime(date, timeZone)}`;
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "180 m" to the nearest 10 m, or "1.5 km". */
export function formatMeters(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  const kilometers = meters / 1000;
  return roundedMeters < 1000
    ? i18n.t('units.meters', { value: formatNumber(roundedMeters) })
    : i18n.t('units.kilometers', {
        value: formatNumber(kilometers < 100 ? kilometers : Math.round(kilometers)),
      });
}

/** "45 s", "8 min", "9 h" or "3 days". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.ceil(durationMs / millisecondsInSecond);
  if (seconds < 60) return i18n.t('units.seconds', { count: Math.max(1, seconds) });
  const minutes = Math.round(durationMs / millisecondsInMinute);
  if (minutes < 60) return i18n.t('units.minutes', { count: minutes });
  const hours = Math.round(durationMs / millisecondsInHour);
  if (hours < 48) return i18n.t('units.hours', { count: hours });
  return i18n.t('units.days', { count: Math.round(durationMs / millisecondsInDay) });
}

/** "just now" or "3 h ago". */
export function formatAge(date: DateInput, now: number): string {
  const ageMs = now - new Date(date).getTime();
  if (ageMs < millisecondsInMinute) return i18n.t('time.justNow');
  return i18n.t('time.ago', { duration: formatDuration(ageMs) });
}

/** "9 h left", and never less than "1 min left". */
export function formatTimeLeft(date: DateInput, now: number): string {
  const remainingMs = Math.max(millisecondsInMinute, new Date(date).getTime() - now);
  return i18n.t('time.left', { duration: formatDuration(remainingMs) });
}
