import type { ApiSchemas } from '@/services/types';

export function buildMe(overrides: Partial<ApiSchemas['Me']> = {}): ApiSchemas['Me'] {
  return {
    id: 'user-mara',
    displayName: 'Mara',
    email: 'mara@example.org',
    avatarUrl: null,
    role: 'member',
    radiusKm: 2,
    defaultAnonymous: false,
    defaultLocMode: 'approx',
    isSuspended: false,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildUserSummary(
  overrides: Partial<Pick<ApiSchemas['Me'], 'id' | 'displayName' | 'avatarUrl'>> = {},
): Pick<ApiSchemas['Me'], 'id' | 'displayName' | 'avatarUrl'> {
  return { id: 'user-lena', displayName: 'Lena', avatarUrl: null, ...overrides };
}
