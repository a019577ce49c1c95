import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { User } from '@/services/api/generated';
import {
  getCurrentUserOptions,
  updateCurrentUserMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in user. Available on every screen under `(account)` and `(family)`. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called inside CurrentUserProvider');
  return user;
}

export function useCurrentUserQuery() {
  return useQuery({ ...getCurrentUserOptions(), meta: { persist: true } });
}

export function useUpdateCurrentUser() {
  return useMutation({
    ...updateCurrentUserMutation(),
    meta: { invalidates: ['getCurrentUser', 'listMembers', 'listBookings', 'getBooking'] },
  });
}
