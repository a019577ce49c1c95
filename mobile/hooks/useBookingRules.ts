import { useMutation, useQuery } from '@tanstack/react-query';

import type { BookingRule } from '@/services/api/generated';
import {
  createBookingRuleMutation,
  deleteBookingRuleMutation,
  getBookingRuleOptions,
  listBookingRulesOptions,
  updateBookingRuleMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getStaleQueries } from '@/services/realtime/invalidations';

import { useCurrentGroup } from './useGroups';

const OPEN_WINDOW_REFETCH_INTERVAL_MS = 60_000;

/** No event announces that a window has closed, so a rule is polled while one is open. */
function getRefetchInterval(rules: BookingRule[] = []) {
  const hasOpenWindow = rules.some(({ pickingGroups }) =>
    pickingGroups.some(({ windowStatus }) => windowStatus === 'open'),
  );
  return hasOpenWindow && OPEN_WINDOW_REFETCH_INTERVAL_MS;
}

/** Lists the rules of every property of the current group, by season start. */
export function useBookingRules() {
  const group = useCurrentGroup();
  return useQuery({
    ...listBookingRulesOptions({ path: { groupId: group.id } }),
    select: ({ items }) => items,
    refetchInterval: ({ state }) => getRefetchInterval(state.data?.items),
    meta: { persist: true },
  });
}

export function useBookingRule(ruleId: string) {
  return useQuery({
    ...getBookingRuleOptions({ path: { ruleId } }),
    refetchInterval: ({ state }) => getRefetchInterval(state.data && [state.data]),
    meta: { persist: true },
  });
}

export function useCreateBookingRule() {
  return useMutation({
    ...createBookingRuleMutation(),
    meta: { invalidates: ['listBookingRules'] },
  });
}

export function useUpdateBookingRule() {
  return useMutation({
    ...updateBookingRuleMutation(),
    meta: { invalidates: getStaleQueries('bookingRule.updated') },
  });
}

export function useDeleteBookingRule() {
  return useMutation({
    ...deleteBookingRuleMutation(),
    meta: { invalidates: ['listBookingRules'] },
  });
}
