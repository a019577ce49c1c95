import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createGuideMutation,
  deleteGuideMutation,
  getGuestLinkOptions,
  listGuidesOptions,
  regenerateGuestLinkMutation,
  updateGuideMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

const meta = { invalidates: ['listGuides'] } as const;

export function createGuidesQuery(groupId: string) {
  return queryOptions({
    ...listGuidesOptions({ path: { groupId } }),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}

/** Lists the guides of every property of the current group. */
export function useGuides() {
  return useQuery(createGuidesQuery(useCurrentGroup().id));
}

export function useCreateGuide() {
  return useMutation({ ...createGuideMutation(), meta });
}

export function useUpdateGuide() {
  return useMutation({ ...updateGuideMutation(), meta });
}

export function useDeleteGuide() {
  return useMutation({ ...deleteGuideMutation(), meta });
}

/** The link is not stored on the device, where a regenerated one could still be printed. */
export function useGuestLink(guideId: string) {
  return useQuery(getGuestLinkOptions({ path: { guideId } }));
}

/** Caches the response, because a failed refetch would leave the revoked link on screen. */
export function useRegenerateGuestLink() {
  const queryClient = useQueryClient();
  return useMutation({
    ...regenerateGuestLinkMutation(),
    onSuccess: (link, { path }) =>
      queryClient.setQueryData(getGuestLinkOptions({ path }).queryKey, link),
  });
}
