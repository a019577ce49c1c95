import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createPropertyMutation,
  deletePropertyMutation,
  listPropertiesOptions,
  setPropertyArchivedMutation,
  updatePropertyMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function createPropertiesQuery(groupId: string) {
  return queryOptions({
    ...listPropertiesOptions({ path: { groupId } }),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}

/** Lists the properties of the current group, archived ones included. */
export function useProperties() {
  return useQuery(createPropertiesQuery(useCurrentGroup().id));
}

export function useCreateProperty() {
  return useMutation({ ...createPropertyMutation(), meta: { invalidates: ['listProperties'] } });
}

export function useUpdateProperty() {
  return useMutation({
    ...updatePropertyMutation(),
    meta: { invalidates: ['listProperties', 'getWeather'] },
  });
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
