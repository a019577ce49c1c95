import type { LedgerEntry, MemberBalances, Rate, Role } from '@/services/api/generated';

import { buildMemberBalances, buildRate } from './builders/cost';
import { buildGroup } from './builders/group';
import { mockApi } from './mockApi';

export type CostData = {
  /** The roles of the signed-in user. */
  roles?: Role[];
  rates?: Rate[];
  members?: MemberBalances[];
  entries?: LedgerEntry[];
};

/** Answers every query of the Costs screens. The totals are the first listed member's balances. */
export function mockCosts({
  roles = [],
  rates = [buildRate()],
  members = [buildMemberBalances()],
  entries = [],
}: CostData = {}): void {
  mockApi('listGroups', { items: [buildGroup({ roles })] });
  mockApi('listRates', { items: rates });
  mockApi('listCurrencies', { items: ['USD', 'NOK', 'JPY'] });
  mockApi('getPaymentInfo', { instructions: 'Transfer to account 1234.' });
  mockApi('listLedgerYears', { items: [2027, 2026] });
  mockApi('listLedgerEntries', { items: entries });
  mockApi('listBalances', ({ query }) => {
    const items = members.filter(({ userId }) => !query?.userId || userId === query.userId);
    return { items, totals: items[0]?.balances ?? [] };
  });
}
