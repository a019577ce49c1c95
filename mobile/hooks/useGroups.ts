import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Group } from '@/services/api/generated';
import {
  createGroupMutation,
  listGroupsOptions,
  updateGroupMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const CurrentGroupContext = createContext<Group | null>(null);

/** Returns the selected group with the user's roles. Available on every screen under `(group)`. */
export function useCurrentGroup(): Group {
  const group = use(CurrentGroupContext);
  if (!group) throw new Error('useCurrentGroup must be called inside CurrentGroupProvider');
  return group;
}

export function useGroups() {
  return useQuery({
    ...listGroupsOptions(),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}

export function useCreateGroup() {
  return useMutation({ ...createGroupMutation(), meta: { invalidates: ['listGroups'] } });
}

export function useUpdateGroup() {
  return useMutation({ ...updateGroupMutation(), meta: { invalidates: ['listGroups'] } });
}
