import { dehydrate } from '@tanstack/react-query';

import { endSession, startSession } from '../session';
import { queryClient } from './queryClient';
import { queryPersistOptions, serializeRecentQueries } from './queryPersistence';
import { RequestError } from './RequestError';

it("drops a member's cached responses on sign-out", async () => {
  await startSession({ userId: 'mara', accessToken: 'access', refreshToken: 'refresh' });
  queryClient.setQueryData(['circles'], ['Elm Court']);

  await endSession();

  expect(queryClient.getQueryData(['circles'])).toBeUndefined();
});

it('drops a response that was seeded from another query on sign-out', async () => {
  await startSession({ userId: 'mara', accessToken: 'access', refreshToken: 'refresh' });
  await queryClient.ensureQueryData({ queryKey: ['posts'], initialData: 'private post' });

  await endSession();

  expect(queryClient.getQueryData(['posts'])).toBeUndefined();
});

it('persists the most recent queries that fit the storage limit', () => {
  const queries = [1, 3, 2].map((dataUpdatedAt) => ({
    state: { dataUpdatedAt, data: 'x'.repeat(250_000) },
  }));

  const { clientState } = JSON.parse(serializeRecentQueries({ clientState: { queries } }));

  expect(clientState.queries.map(({ state }) => state.dataUpdatedAt)).toEqual([3, 2]);
});

it.each([
  ['timeout', 1],
  ['not_found', 0],
])('after a refetch fails with %s, persists %i queries', async (code, expectedCount) => {
  const queryKey = ['posts', 'detail', 'post-1'];
  queryClient.setQueryData(queryKey, 'circle post');

  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new RequestError({ code, message: code })),
    staleTime: 0,
  });

  const { queries } = dehydrate(queryClient, queryPersistOptions.dehydrateOptions);
  expect(queries).toHaveLength(expectedCount);
});
