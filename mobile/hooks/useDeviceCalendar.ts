import {
  queryOptions,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useGroups } from '@/hooks/useGroups';
import { listCalendarEventsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import {
  addDeviceCalendar,
  deleteDeviceCalendar,
  listDeviceCalendarGroupIds,
  syncDeviceCalendars,
} from '@/services/deviceCalendar';

/** Runs writes one at a time, because two concurrent syncs would each add the missing events. */
const WRITE_SCOPE = { id: 'deviceCalendar' };

const groupIdsOptions = queryOptions({
  queryKey: ['deviceCalendarGroupIds'],
  queryFn: listDeviceCalendarGroupIds,
  networkMode: 'always',
  staleTime: 0,
});

/** Lists the groups that have a calendar on this phone. */
export function useDeviceCalendarGroupIds() {
  return useQuery(groupIdsOptions);
}

export function useAddDeviceCalendar() {
  return useMutation({ ...useWriteOptions(), mutationFn: addDeviceCalendar });
}

export function useDeleteDeviceCalendar() {
  return useMutation({ ...useWriteOptions(), mutationFn: deleteDeviceCalendar });
}

/** Keeps the phone's calendars equal to the server's events whenever the app refreshes. */
export function useDeviceCalendarSync(): void {
  const { data: groups } = useGroups();
  const { data: groupIds, dataUpdatedAt: calendarsReadAt } = useDeviceCalendarGroupIds();
  const eventLists = useQueries({
    queries: (groups ?? []).map(({ id }) => ({
      ...listCalendarEventsOptions({ path: { groupId: id } }),
      enabled: groupIds?.includes(id) ?? false,
    })),
    combine: (results) => results.map(({ data }) => data?.items),
  });
  const { mutate: sync } = useMutation({ mutationFn: syncDeviceCalendars, scope: WRITE_SCOPE });

  useEffect(() => {
    if (!groups || !groupIds?.length) return;
    sync(groups.map((group, index) => ({ group, events: eventLists[index] })));
  }, [groups, groupIds, calendarsReadAt, eventLists, sync]);
}

function useWriteOptions() {
  const queryClient = useQueryClient();
  return { scope: WRITE_SCOPE, onSuccess: () => queryClient.invalidateQueries(groupIdsOptions) };
}
