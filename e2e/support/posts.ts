import type { GeoPoint } from '@/core/geo';
import type { ApiSchemas } from '@/services/types';

import type { TestUser } from './users';

type PostValues = ApiSchemas['CreatePostRequest'];
type EventValues = NonNullable<PostValues['event']>;

const HOUR_MS = 3_600_000;

export async function createPost(
  author: TestUser,
  point: GeoPoint,
  overrides: Partial<PostValues> = {},
): Promise<ApiSchemas['Post']> {
  const values = { kind: 'balloon', text: 'Hello, neighbours!', ...point, ...overrides };
  return (await author.api.post('/posts', values)).data;
}

export function buildEventDetails(overrides: Partial<EventValues> = {}): EventValues {
  const startMs = (Math.ceil(Date.now() / HOUR_MS) + 40) * HOUR_MS;
  return {
    title: 'Jazz in the park',
    category: 'music',
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + 2 * HOUR_MS).toISOString(),
    timeZone: 'Europe/Madrid',
    ...overrides,
  };
}
