import { expect, type Page } from '@playwright/test';

import { signInOnWebPage } from './signIn';
import { SERVER_URL } from './users';

/** Signs `page` in to the admin as the moderator among the test logins. */
export async function openReportQueue(page: Page) {
  await page.setViewportSize({ width: 1280, height: 860 });
  await page.goto(`${SERVER_URL}/admin/moderation/report/`);
  await signInOnWebPage(page, 'Morgan');
  await expect(page.getByRole('heading', { name: 'Select report to view' })).toBeVisible();
}
