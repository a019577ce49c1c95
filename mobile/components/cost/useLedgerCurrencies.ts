import { useBalances } from '@/hooks/useLedger';
import { useRates } from '@/hooks/useRates';

/** Lists the currencies that the current group uses, those of its rates first. */
export function useLedgerCurrencies(): string[] {
  const rates = useRates().data ?? [];
  const totals = useBalances().data?.totals ?? [];
  return [...new Set([...rates, ...totals].map(({ currency }) => currency))];
}
