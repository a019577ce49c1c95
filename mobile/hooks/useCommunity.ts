import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createCommunityInviteMutation,
  createCommunityMutation,
  getCommunityOptions,
  joinCommunityMutation,
  leaveCommunityMutation,
  previewCommunityInviteOptions,
  revokeCommunityInviteMutation,
  updateCommunityMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { POST_QUERIES } from '@/services/realtime/invalidations';

const meta = { invalidates: ['getCommunity'] } as const;
const membershipMeta = { invalidates: [...POST_QUERIES, 'getCommunity'] } as const;

/** Reads the community of the current group, which is null when it is in none. */
export function useCommunity() {
  const path = { groupId: useCurrentGroup().id };
  return useQuery({
    ...getCommunityOptions({ path }),
    select: ({ community }) => community ?? null,
  });
}

export function useCommunityInvitePreview(token: string) {
  return useQuery({ ...previewCommunityInviteOptions({ path: { token } }), gcTime: 0 });
}

export function useCreateCommunity() {
  return useMutation({ ...createCommunityMutation(), meta });
}

export function useUpdateCommunity() {
  return useMutation({ ...updateCommunityMutation(), meta });
}

export function useJoinCommunity() {
  return useMutation({ ...joinCommunityMutation(), meta: membershipMeta });
}

export function useLeaveCommunity() {
  return useMutation({ ...leaveCommunityMutation(), meta: membershipMeta });
}

export function useCreateCommunityInvite() {
  return useMutation({ ...createCommunityInviteMutation(), meta });
}

export function useRevokeCommunityInvite() {
  return useMutation({ ...revokeCommunityInviteMutation(), meta });
}
