import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { onSignOut } from '../session';
import { hasErrorCode } from './RequestError';

// Android cannot read back an AsyncStorage value larger than 2 MB.
const MAX_PERSISTED_CHARACTERS = 600_000;
const MAX_CACHE_AGE_MS = 7 * 24 * 3_600_000;
const WRITE_INTERVAL_MS = 2_000;

/** Serializes the most recently updated queries that fit within the size limit. */
export function serializeRecentQueries(client: PersistedClient): string {
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacters) return false;
      remainingCharacters -= characterCount;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'hereabouts.queryCache',
  throttleTime: WRITE_INTERVAL_MS,
  serialize: serializeRecentQueries,
});

onSignOut(() => persister.removeClient());

export const queryPersistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: MAX_CACHE_AGE_MS,
  dehydrateOptions: {
    // A query whose refetch failed still holds the data that the offline screens show.
    // After a 404 the viewer has lost access to that data, and a restart must not bring it back.
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined && !hasErrorCode(state.error, 'not_found'),
  },
};
