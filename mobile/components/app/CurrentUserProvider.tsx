import type { ReactNode } from 'react';

import { CurrentUserContext, useCurrentUserQuery } from '@/hooks/useCurrentUser';

import { PendingScreen } from './PendingScreen';

/** Renders `children` once the signed-in user's profile is known. */
export function CurrentUserProvider({ children }: { children: ReactNode }) {
  const userQuery = useCurrentUserQuery();
  if (!userQuery.data) return <PendingScreen query={userQuery} />;
  return <CurrentUserContext value={userQuery.data}>{children}</CurrentUserContext>;
}
