import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useGroups } from '@/hooks/useGroups';
import type { Group } from '@/services/api/generated';
import { clearImageCache } from '@/services/media/imageCache';

/** Erases a group's cached data as soon as the user no longer belongs to it. */
export function useFormerGroupCleanup(): void {
  const queryClient = useQueryClient();
  const { data: groups } = useGroups();
  const previousGroups = useRef<Group[]>([]);

  useEffect(() => {
    if (!groups) return;
    const groupIds = groups.map((group) => group.id);
    if (previousGroups.current.some((group) => !groupIds.includes(group.id))) {
      void queryClient.resetQueries({ predicate: (query) => !isKnownReadable(query, groupIds) });
      void clearImageCache();
    }
    previousGroups.current = groups;
  }, [queryClient, groups]);
}

/**
 * A query without path parameters belongs to the account. One that names only a booking or a
 * property does not reveal its group, so it is erased too.
 */
function isKnownReadable(query: Query, groupIds: string[]): boolean {
  const [{ path }] = query.queryKey as [{ path?: { groupId?: string } }];
  return !path || groupIds.some((groupId) => groupId === path.groupId);
}
