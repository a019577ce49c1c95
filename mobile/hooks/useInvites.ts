import { useMutation, useQuery } from '@tanstack/react-query';

import { useOpenGroup } from '@/hooks/useOpenGroup';
import {
  acceptInviteMutation,
  listReceivedInvitesOptions,
  previewInviteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

// No event reports these changes, since the user is not in the group yet: hence `staleTime: 0`.

export function useInvitePreview(token: string) {
  return useQuery({ ...previewInviteOptions({ path: { token } }), staleTime: 0 });
}

/** Lists the pending invites that were emailed to the signed-in user. */
export function useReceivedInvites() {
  return useQuery({ ...listReceivedInvitesOptions(), select: ({ items }) => items, staleTime: 0 });
}

/** Joins the invite's group and opens it. */
export function useAcceptInvite() {
  const openGroup = useOpenGroup();
  return useMutation({
    ...acceptInviteMutation(),
    meta: { invalidates: ['listGroups', 'listReceivedInvites'] },
    onSuccess: ({ groupId }) => openGroup(groupId),
  });
}
