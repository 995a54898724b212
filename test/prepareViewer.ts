import type { ApiSchemas } from '@/services/types';

import { buildConfig } from './builders/config';
import { createFakeAdapters, type FakeAdapters } from './fakes/createFakeAdapters';
import { mockApi } from './mockApi';

export const SERVER_URL = 'https://api.hereabouts.test';

export interface ViewerOptions {
  /** The signed-in user, from buildMe. Omit for a guest. */
  viewer?: ApiSchemas['Me'];
  config?: Partial<ApiSchemas['ClientConfig']>;
  adapters?: FakeAdapters;
}

/** Mocks `GET /config` and, for a member, `GET /me` and the stored session. */
export async function prepareViewer({
  viewer,
  config,
  adapters = createFakeAdapters(),
}: ViewerOptions) {
  mockApi.onGet('/config').reply(200, buildConfig(config));
  if (viewer) {
    mockApi.onGet('/me').reply(200, viewer);
    await adapters.tokenStorage.write(
      JSON.stringify({
        userId: viewer.id,
        accessToken: 'access-token',
        refreshToken: 'refresh-token',
      }),
    );
    adapters.tokenStorage.write.mockClear();
  }
  return adapters;
}
