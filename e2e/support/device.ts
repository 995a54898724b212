import type { Page } from '@playwright/test';

import { PREVIEW_STORAGE_KEYS } from '../../dev/browser/previewDevice';

export const goOffline = (page: Page) => page.context().setOffline(true);
export const goOnline = (page: Page) => page.context().setOffline(false);

/** Returns the entries in the simulated device calendar, with ISO 8601 times. */
export function readCalendarEntries(page: Page) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]'),
    PREVIEW_STORAGE_KEYS.calendar,
  );
}
