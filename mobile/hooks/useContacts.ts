import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createContactMutation,
  createVisitMutation,
  deleteContactMutation,
  deleteVisitMutation,
  listContactsOptions,
  listVisitsInfiniteOptions,
  updateContactMutation,
  updateVisitMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, getNextCursor } from '@/services/query/paging';

const contactMeta = { invalidates: ['listContacts'] } as const;
const visitMeta = { invalidates: ['listContacts', 'listVisits'] } as const;

export function createContactsQuery(groupId: string) {
  return queryOptions({
    ...listContactsOptions({ path: { groupId } }),
    select: ({ items }) => items,
    meta: { persist: true },
  });
}

/** Lists the contacts of every property of the current group. */
export function useContacts() {
  return useQuery(createContactsQuery(useCurrentGroup().id));
}

export function useCreateContact() {
  return useMutation({ ...createContactMutation(), meta: contactMeta });
}

export function useUpdateContact() {
  return useMutation({ ...updateContactMutation(), meta: contactMeta });
}

export function useDeleteContact() {
  return useMutation({ ...deleteContactMutation(), meta: contactMeta });
}

export function useVisits(contactId: string) {
  const path = { contactId };
  return useInfiniteQuery({
    ...listVisitsInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}

export function useCreateVisit() {
  return useMutation({ ...createVisitMutation(), meta: visitMeta });
}

export function useUpdateVisit() {
  return useMutation({ ...updateVisitMutation(), meta: visitMeta });
}

export function useDeleteVisit() {
  return useMutation({ ...deleteVisitMutation(), meta: visitMeta });
}
