import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { cacheStorage } from './cacheStorage';

/** Increment when a release cannot read the responses that an earlier release stored. */
const CACHE_VERSION = 1;
const WRITE_INTERVAL_MS = 250;

export function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: cacheStorage,
    key: 'kinstay.queries',
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeWithoutErrors,
  });
}

/** Returns the options that store the opted-in queries of `userId`, and of nobody else. */
export function createPersistOptions(
  persister: Persister,
  userId: string | undefined,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    // A stored cache with another buster is erased instead of restored.
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  };
}

/** An axios error holds its request's headers, and with them the session token. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
