import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createExtraMutation,
  deleteExtraMutation,
  deleteRateMutation,
  listCurrenciesOptions,
  listRatesOptions,
  setRateMutation,
  updateExtraMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

const meta = { invalidates: ['listRates'] } as const;

/** Lists the rate and extras of each property of the current group that has a rate. */
export function useRates() {
  const path = { groupId: useCurrentGroup().id };
  return useQuery({ ...listRatesOptions({ path }), select: ({ items }) => items });
}

export function useCurrencies() {
  return useQuery({ ...listCurrenciesOptions(), select: ({ items }) => items });
}

export function useSetRate() {
  return useMutation({ ...setRateMutation(), meta });
}

export function useDeleteRate() {
  return useMutation({ ...deleteRateMutation(), meta });
}

export function useCreateExtra() {
  return useMutation({ ...createExtraMutation(), meta });
}

export function useUpdateExtra() {
  return useMutation({ ...updateExtraMutation(), meta });
}

export function useDeleteExtra() {
  return useMutation({ ...deleteExtraMutation(), meta });
}
