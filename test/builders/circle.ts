import type { ApiSchemas } from '@/services/types';

import { DEVICE_POSITION } from '../fakes/createFakeAdapters';
import { buildUserSummary } from './account';

type Circle = ApiSchemas['Circle'];

/** A circle of which the viewer is a plain member. */
export function buildCircle(overrides: Partial<Circle> = {}): Circle {
  return {
    id: 'circle-1',
    name: 'Linden Street 12',
    ...DEVICE_POSITION,
    radiusKm: 0.5,
    memberCount: 2,
    admin: buildUserSummary(),
    isAdmin: false,
    inviteCode: null,
    joinedAt: '2026-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildAdministeredCircle(overrides: Partial<Circle> = {}): Circle {
  return buildCircle({
    admin: buildUserSummary({ id: 'user-mara', displayName: 'Mara' }),
    isAdmin: true,
    inviteCode: 'K7MQ2XWP',
    ...overrides,
  });
}

export function buildCircleMember(
  overrides: Partial<ApiSchemas['CircleMember']> = {},
): ApiSchemas['CircleMember'] {
  return {
    user: buildUserSummary(),
    isAdmin: false,
    joinedAt: '2026-01-01T12:00:00Z',
    ...overrides,
  };
}
