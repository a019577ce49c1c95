import type { Balance } from '@/services/api/generated';
import { formatMoney, getAbsoluteAmount, getAmountSign } from '@/utils/money';

/** "Owes $450.00", "Owes $450.00 · €20.00 in credit" or "Owes nothing". */
export function describeBalances(balances: Balance[]): string {
  const descriptions = balances
    .filter(({ amount }) => getAmountSign(amount) !== 0)
    .map(({ amount, currency }) => {
      const money = formatMoney(getAbsoluteAmount(amount), currency);
      return getAmountSign(amount) > 0 ? `Owes ${money}` : `${money} in credit`;
    });
  return descriptions.join(' · ') || 'Owes nothing';
}
