import type { CalendarAdapter } from '@/platform';

import { readPreviewDevice, PREVIEW_STORAGE_KEYS } from '../previewDevice';

export const browserCalendar: CalendarAdapter = {
  async addEntry(entry) {
    if (readPreviewDevice().isCalendarDenied) return 'denied';
    const entries = JSON.parse(
      localStorage.getItem(PREVIEW_STORAGE_KEYS.calendar) ?? '[]',
    ) as unknown[];
    localStorage.setItem(PREVIEW_STORAGE_KEYS.calendar, JSON.stringify([...entries, entry]));
    return 'added';
  },
};
