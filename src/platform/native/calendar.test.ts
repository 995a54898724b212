import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar', () => ({
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const ENTRY = {
  title: 'Jazz in the park',
  notes: 'Bring a blanket.',
  location: '40.4, -3.7',
  startsAt: new Date('2027-07-10T20:00:00+02:00'),
  endsAt: new Date('2027-07-10T22:00:00+02:00'),
  timeZone: 'Europe/Madrid',
};

const holidayCalendar = { allowsModifications: false, isPrimary: true, createEvent: jest.fn() };
const sharedCalendar = { allowsModifications: true, isPrimary: false, createEvent: jest.fn() };
const primaryCalendar = { allowsModifications: true, isPrimary: true, createEvent: jest.fn() };

beforeEach(() => {
  requestCalendarPermissions.mockResolvedValue({ granted: true });
  getDefaultCalendarSync.mockReturnValue(primaryCalendar);
  getCalendars.mockResolvedValue([holidayCalendar, sharedCalendar, primaryCalendar]);
});

it("acceptance 12: creates an entry with the event's title and times", async () => {
  expect(await nativeCalendar.addEntry(ENTRY)).toBe('added');

  expect(primaryCalendar.createEvent).toHaveBeenCalledWith({
    title: 'Jazz in the park',
    notes: 'Bring a blanket.',
    location: '40.4, -3.7',
    startDate: new Date('2027-07-10T18:00:00Z'),
    endDate: new Date('2027-07-10T20:00:00Z'),
    timeZone: 'Europe/Madrid',
  });
});

it('requests write-only access on iOS, and full access on Android', async () => {
  await nativeCalendar.addEntry(ENTRY);

  expect(requestCalendarPermissions).toHaveBeenCalledWith(Platform.OS === 'ios');
});

it('creates no entry when access is denied', async () => {
  requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await nativeCalendar.addEntry(ENTRY)).toBe('denied');
  expect(primaryCalendar.createEvent).not.toHaveBeenCalled();
});

it('rejects when the device has no writable calendar', async () => {
  getCalendars.mockResolvedValue([holidayCalendar]);
  getDefaultCalendarSync.mockImplementation(() => {
    throw new Error('No default calendar');
  });

  await expect(nativeCalendar.addEntry(ENTRY)).rejects.toThrow('calendar');
});
