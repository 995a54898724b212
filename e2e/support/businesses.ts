import type { Page } from '@playwright/test';

import type { GeoPoint } from '@/core/geo';
import type { Business, BusinessValues } from '@/services/businesses';

import { SERVER_URL, type TestUser } from './users';

const PRO_DURATION_MS = 30 * 24 * 3_600_000;

export async function createBusiness(
  owner: TestUser,
  point: GeoPoint,
  overrides: Partial<BusinessValues> = {},
): Promise<Business> {
  const values = {
    name: 'Corner Bakery',
    address: '12 Market Street',
    countryCode: 'ES',
    timeZone: 'Europe/Madrid',
    ...point,
    ...overrides,
  };
  return (await owner.api.post('/businesses', values)).data;
}

export async function grantPro(
  owner: TestUser,
  expiresAt = new Date(Date.now() + PRO_DURATION_MS),
) {
  await owner.api.put(`${SERVER_URL}/dev/billing/subscription`, { expiresAt });
}

/** Fills the editor's required fields, with the pin at the device's position. */
export async function fillBusinessBasics(page: Page) {
  await page.getByLabel('Business name').fill('Corner Bakery');
  await page.getByLabel('Address').fill('12 Market Street');
  await page.getByRole('button', { name: /Place it on the map/ }).click();
  await page.getByRole('button', { name: 'Use this spot' }).click();
}

/** Enters 07:00–13:00 and 15:00–18:00 for every day, and leaves the sheet open. */
export async function enterSplitHours(page: Page) {
  await page.getByRole('button', { name: /^Monday/ }).click();
  await page.getByRole('radio', { name: 'Open', exact: true }).click();
  await page.getByLabel('Opens, period 1').fill('07:00');
  await page.getByLabel('Closes, period 1').fill('13:00');
  await page.getByRole('button', { name: 'Add more hours' }).click();
  await page.getByRole('checkbox', { name: 'Every day' }).click();
}

export const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
