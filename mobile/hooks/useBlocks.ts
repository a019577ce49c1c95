import { useMutation, useQuery } from '@tanstack/react-query';

import {
  blockUserMutation,
  listBlockedUsersOptions,
  unblockUserMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { CONTENT_QUERIES } from '@/services/realtime/invalidations';

const meta = { invalidates: [...CONTENT_QUERIES, 'listBlockedUsers'] } as const;

export function useBlockedUsers() {
  return useQuery({ ...listBlockedUsersOptions(), select: ({ items }) => items });
}

export function useBlockUser() {
  return useMutation({ ...blockUserMutation(), meta });
}

export function useUnblockUser() {
  return useMutation({ ...unblockUserMutation(), meta });
}
