import type { LedgerEntry, LedgerEntryInput, MemberBalances } from '@/services/api/generated';
import { getAmountSign } from '@/utils/money';
import { formatAmountInput, parseAmount } from '@/utils/parseAmount';

/** `amount` is the typed text, and `userId` is empty until a member is selected. */
export type EntryFormValues = Required<LedgerEntryInput>;

export function toEntryFormValues(entry: LedgerEntry): EntryFormValues {
  const { userId, type, amount, currency, date, note } = entry;
  return { userId, type, amount: formatAmountInput(amount), currency, date, note };
}

export function toEntryInput(values: EntryFormValues): LedgerEntryInput {
  return { ...values, amount: parseAmount(values.amount, values.currency).amount };
}

/** Returns the values of the payment that settles the first debt of `member`, if there is one. */
export function getSettlementValues(member: MemberBalances | undefined) {
  const debt = member?.balances.find(({ amount }) => getAmountSign(amount) > 0);
  return debt
    ? { amount: formatAmountInput(debt.amount), currency: debt.currency }
    : { amount: '' };
}
