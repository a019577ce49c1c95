import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createInviteMutation,
  listInvitesOptions,
  revokeInviteMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

/** Lists the pending invites of the current group. They hold tokens, so they are not persisted. */
export function useGroupInvites() {
  const group = useCurrentGroup();
  return useQuery({
    ...listInvitesOptions({ path: { groupId: group.id } }),
    select: ({ items }) => items,
  });
}

export function useCreateInvite() {
  return useMutation({ ...createInviteMutation(), meta: { invalidates: ['listInvites'] } });
}

export function useRevokeInvite() {
  return useMutation({ ...revokeInviteMutation(), meta: { invalidates: ['listInvites'] } });
}
