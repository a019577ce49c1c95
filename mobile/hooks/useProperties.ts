import { useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import { listPropertiesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Lists the properties of the current group, archived ones included. */
export function useProperties() {
  const group = useCurrentGroup();
  return useQuery({
    ...listPropertiesOptions({ path: { groupId: group.id } }),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}
