import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createPropertyMutation,
  deletePropertyMutation,
  listPropertiesOptions,
  setPropertyArchivedMutation,
  updatePropertyMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

/** Lists the properties of the current group, archived ones included. */
export function useProperties() {
  const group = useCurrentGroup();
  return useQuery({
    ...listPropertiesOptions({ path: { groupId: group.id } }),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}

export function useCreateProperty() {
  return useMutation({ ...createPropertyMutation(), meta: { invalidates: ['listProperties'] } });
}

export function useUpdateProperty() {
  return useMutation({ ...updatePropertyMutation(), meta: { invalidates: ['listProperties'] } });
}

export function useSetPropertyArchived() {
  return useMutation({
    ...setPropertyArchivedMutation(),
    meta: { invalidates: ['listProperties'] },
  });
}

/** Deleting a property also ends the role of its admins. */
export function useDeleteProperty() {
  return useMutation({
    ...deletePropertyMutation(),
    meta: { invalidates: ['listProperties', 'listMembers', 'listGroups'] },
  });
}
