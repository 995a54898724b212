import { randomInt } from 'node:crypto';

import type { GeoPoint } from '@/core/geo';
import type { ApiSchemas } from '@/services/types';

import type { TestUser } from './users';

const CODE_CHARACTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ';

export async function createCircle(
  admin: TestUser,
  center: GeoPoint,
  { name = 'Linden Street 12', radiusKm = 0.5, members = [] as TestUser[] } = {},
): Promise<ApiSchemas['Circle']> {
  const inviteCode = Array.from(
    { length: 8 },
    () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)],
  ).join('');
  const { data } = await admin.api.post('/circles', { name, radiusKm, inviteCode, ...center });
  for (const member of members) await member.api.post('/circles/join', { inviteCode });
  return data;
}
