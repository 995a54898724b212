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
