import { endSession, startSession } from '../session';
import { queryClient } from './queryClient';
import { serializeRecentQueries } from './queryPersistence';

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
