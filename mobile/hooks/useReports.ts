import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createReportMutation,
  listReportsOptions,
  resolveReportMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { CONTENT_QUERIES } from '@/services/realtime/invalidations';

const meta = { invalidates: [...CONTENT_QUERIES, 'listReports'] } as const;

/** Lists the open reports of the current group, for an admin. */
export function useReports() {
  const path = { groupId: useCurrentGroup().id };
  return useQuery({ ...listReportsOptions({ path }), select: ({ items }) => items });
}

export function useCreateReport() {
  return useMutation({ ...createReportMutation(), meta });
}

export function useResolveReport() {
  return useMutation({ ...resolveReportMutation(), meta });
}
