import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { previewAccountDeletion, type User } from '@/services/api/generated';
import {
  deleteAccountMutation,
  getCurrentUserOptions,
  removeAvatarMutation,
  setAvatarMutation,
  updateCurrentUserMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { OperationId } from '@/services/query/invalidate';
import { getStaleQueries } from '@/services/realtime/invalidations';
import { endSession } from '@/stores/session';

const PROFILE_QUERIES: OperationId[] = ['getCurrentUser', ...getStaleQueries('member.updated')];

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in user. Available on every screen under `(account)` and `(group)`. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called inside CurrentUserProvider');
  return user;
}

export function useCurrentUserQuery() {
  return useQuery({ ...getCurrentUserOptions(), meta: { persist: true } });
}

export function useUpdateCurrentUser() {
  return useMutation({ ...updateCurrentUserMutation(), meta: { invalidates: PROFILE_QUERIES } });
}

export function useSetAvatar() {
  return useMutation({ ...setAvatarMutation(), meta: { invalidates: PROFILE_QUERIES } });
}

export function useRemoveAvatar() {
  return useMutation({ ...removeAvatarMutation(), meta: { invalidates: PROFILE_QUERIES } });
}

/** A mutation rather than a query, so that the confirmation never shows a cached preview. */
export function usePreviewAccountDeletion() {
  return useMutation({ mutationFn: async () => (await previewAccountDeletion()).data });
}

export function useDeleteAccount() {
  return useMutation({ ...deleteAccountMutation(), onSuccess: endSession });
}
