import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import { exportLedger } from '@/services/api/generated';
import {
  createLedgerEntryMutation,
  deleteLedgerEntryMutation,
  listBalancesOptions,
  listLedgerEntriesInfiniteOptions,
  listLedgerYearsOptions,
  updateLedgerEntryMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, getNextCursor } from '@/services/query/paging';
import { LEDGER_QUERIES } from '@/services/realtime/invalidations';
import { shareFile } from '@/services/shareFile';
import { deviceDecimalSeparator } from '@/utils/region';

const meta = { invalidates: LEDGER_QUERIES };

/** Reads the balances of `userId`, or without it those of every member. */
export function useBalances(userId?: string) {
  const path = { groupId: useCurrentGroup().id };
  return useQuery(listBalancesOptions({ path, query: { userId } }));
}

/** Lists the entries of `userId`, or without it those of every member, latest first. */
export function useLedgerEntries(userId?: string) {
  const path = { groupId: useCurrentGroup().id };
  return useInfiniteQuery({
    ...listLedgerEntriesInfiniteOptions({ path, query: { userId } }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}

export function useLedgerYears() {
  const path = { groupId: useCurrentGroup().id };
  return useQuery({ ...listLedgerYearsOptions({ path }), select: ({ items }) => items });
}

export function useCreateLedgerEntry() {
  return useMutation({ ...createLedgerEntryMutation(), meta });
}

export function useUpdateLedgerEntry() {
  return useMutation({ ...updateLedgerEntryMutation(), meta });
}

export function useDeleteLedgerEntry() {
  return useMutation({ ...deleteLedgerEntryMutation(), meta });
}

/** Shares one year of the ledger as a CSV file in the format of the device's region. */
export function useExportLedger() {
  const path = { groupId: useCurrentGroup().id };
  return useMutation({
    mutationFn: async (year: number) => {
      const query = { year, decimalComma: deviceDecimalSeparator === ',' };
      const { data } = await exportLedger({ path, query });
      // Decoding a response can drop the byte order mark, without which Excel garbles accents.
      const content = data.replace(/^\uFEFF?/, '\uFEFF');
      await shareFile({ name: `kinstay-ledger-${year}.csv`, mimeType: 'text/csv', content });
    },
  });
}
