import type { CalendarAdapter } from '@/platform';

import { readPreviewDevice, STORAGE_KEYS } from '../previewDevice';

export const browserCalendar: CalendarAdapter = {
  async addEntry(entry) {
    if (readPreviewDevice().isCalendarDenied) return 'denied';
    const entries = JSON.parse(localStorage.getItem(STORAGE_KEYS.calendar) ?? '[]') as unknown[];
    localStorage.setItem(STORAGE_KEYS.calendar, JSON.stringify([...entries, entry]));
    return 'added';
  },
};
