import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  getCalendarFeedOptions,
  regenerateCalendarFeedMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function useCalendarFeed() {
  const group = useCurrentGroup();
  return useQuery(getCalendarFeedOptions({ path: { groupId: group.id } }));
}

export function useRegenerateCalendarFeed() {
  return useMutation({
    ...regenerateCalendarFeedMutation(),
    meta: { invalidates: ['getCalendarFeed'] },
  });
}
