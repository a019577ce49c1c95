import { PersistQueryClientProvider, type Persister } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { createPersister, createPersistOptions } from '@/services/query/persistence';
import { createQueryClient } from '@/services/query/queryClient';
import { useSessionStore } from '@/stores/session';

/** Gives each session its own query cache, and remounts `children` when the session changes. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const session = useSessionStore((state) => state.session);
  // Shared by all sessions, so that erasing the stored cache also cancels a pending write.
  const [persister] = useState(createPersister);

  return (
    <SessionQueryProvider key={session?.token} persister={persister} userId={session?.userId}>
      {children}
    </SessionQueryProvider>
  );
}

type SessionQueryProviderProps = { persister: Persister; userId?: string; children: ReactNode };

function SessionQueryProvider({ persister, userId, children }: SessionQueryProviderProps) {
  const [queryClient] = useState(createQueryClient);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={createPersistOptions(persister, userId)}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
