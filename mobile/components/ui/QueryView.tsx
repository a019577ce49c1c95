import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, isPermanentError } from '@/services/api/errors';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

export type QueryViewProps<Data> = {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, even if stale, or else its offline, error or loading state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline"
        title="Needs connection"
        message="This will load when you are back online."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        title={getErrorMessage(query.error)}
        action={
          isPermanentError(query.error) ? undefined : { label: 'Retry', onPress: query.refetch }
        }
      />
    );
  }
  return <LoadingState />;
}
