import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorStatus, isConnectionError } from '@/services/api/errors';

import { invalidateOperations, type OperationId } from './invalidate';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query's data on the device, so that it can be read offline. */
      persist?: boolean;
    };
    mutationMeta: {
      /** The queries to refetch after a success, before the mutation resolves. */
      invalidates?: readonly OperationId[];
    };
  }
}

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        // Cached data outlives a failed refetch, unless the resource is deleted or forbidden.
        const status = getErrorStatus(error);
        if (status === 403 || status === 404) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _onMutateResult, _mutation, { client, meta }) =>
        invalidateOperations(client, meta?.invalidates ?? []),
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove a query from the offline cache.
        gcTime: Infinity,
        retry: (retryCount, error) => isConnectionError(error) && retryCount < MAX_RETRY_COUNT,
      },
      // An offline edit fails at once instead of being sent later, unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
