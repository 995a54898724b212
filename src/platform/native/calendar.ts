import {
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarAdapter } from '../adapters';

async function getWritableCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();

  const writable = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  const calendar = writable.find((candidate) => candidate.isPrimary) ?? writable[0];
  if (!calendar) throw new Error('The device has no calendar with allowsModifications=true');
  return calendar;
}

export const nativeCalendar: CalendarAdapter = {
  async addEntry({ startsAt, endsAt, ...details }) {
    // Android has no default calendar, and listing its calendars requires read access.
    const isWriteOnly = Platform.OS === 'ios';
    const permission = await requestCalendarPermissions(isWriteOnly);
    if (!permission.granted) return 'denied';

    const calendar = await getWritableCalendar();
    await calendar.createEvent({ ...details, startDate: startsAt, endDate: endsAt });
    return 'added';
  },
};
