import type { Page } from '@playwright/test';

/** Types `query` into the open place search, and selects the result that matches `name`. */
export async function searchForPlace(page: Page, query: string, name: RegExp) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name }).click();
}
