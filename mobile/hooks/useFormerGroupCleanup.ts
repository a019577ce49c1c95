import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useGroups } from '@/hooks/useGroups';
import type { Group } from '@/services/api/generated';
import { clearImageCache } from '@/services/media/imageCache';
import { resetQueriesOutsideGroups } from '@/services/query/groupCache';

/** Erases a group's cached data as soon as the user no longer belongs to it, and says so. */
export function useFormerGroupCleanup(): void {
  const queryClient = useQueryClient();
  const { data: groups } = useGroups();
  const previousGroups = useRef<Group[]>([]);

  useEffect(() => {
    if (!groups) return;
    const groupIds = groups.map((group) => group.id);
    const formerGroup = previousGroups.current.find((group) => !groupIds.includes(group.id));
    if (formerGroup) {
      showToast(`You’re no longer in ${formerGroup.name}`, 'info');
      void resetQueriesOutsideGroups(queryClient, groupIds);
      void clearImageCache();
    }
    previousGroups.current = groups;
  }, [queryClient, groups]);
}
