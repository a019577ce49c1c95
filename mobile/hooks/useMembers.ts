import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import { previewMemberRemoval } from '@/services/api/generated';
import {
  listMembersOptions,
  removeMemberMutation,
  setMemberRolesMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getStaleQueries } from '@/services/realtime/invalidations';

/** Lists the active members of the current group. */
export function useMembers() {
  const group = useCurrentGroup();
  return useQuery({
    ...listMembersOptions({ path: { groupId: group.id } }),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}

export function useSetMemberRoles() {
  return useMutation({
    ...setMemberRolesMutation(),
    meta: { invalidates: ['listMembers', 'listGroups'] },
  });
}

/** A mutation rather than a query, so that a confirmation never shows a cached count. */
export function usePreviewMemberRemoval(userId: string) {
  const group = useCurrentGroup();
  return useMutation({
    mutationFn: async () => {
      const response = await previewMemberRemoval({ path: { groupId: group.id, userId } });
      return response.data;
    },
  });
}

export function useRemoveMember() {
  return useMutation({
    ...removeMemberMutation(),
    meta: { invalidates: getStaleQueries('member.updated') },
  });
}

/** Refetches only the list of groups, because the group's own queries would now fail. */
export function useLeaveGroup() {
  return useMutation({ ...removeMemberMutation(), meta: { invalidates: ['listGroups'] } });
}
