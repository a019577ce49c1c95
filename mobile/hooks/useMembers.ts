import { useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import { listMembersOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Lists the active members of the current group. */
export function useMembers() {
  const group = useCurrentGroup();
  return useQuery({
    ...listMembersOptions({ path: { groupId: group.id } }),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}
