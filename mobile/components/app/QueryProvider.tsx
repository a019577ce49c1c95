import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { createPersistOptions } from '@/services/query/persistence';
import { createQueryClient } from '@/services/query/queryClient';

type QueryProviderProps = {
  /** Read at mount. Undefined while signed out, which erases the stored cache. */
  userId: string | undefined;
  children: ReactNode;
};

/** Provides one account's query cache and keeps its offline copy. */
export function QueryProvider({ userId, children }: QueryProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
