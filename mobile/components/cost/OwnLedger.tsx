import { QueryView } from '@/components/ui/QueryView';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useBalances } from '@/hooks/useLedger';
import { useRates } from '@/hooks/useRates';

import { BalanceCard } from './BalanceCard';
import { LedgerEntryList } from './LedgerEntryList';
import { NoRatesState } from './NoRatesState';
import { PaymentInfoCard } from './PaymentInfoCard';

/** Shows the current user's balance, how to pay it, and their entries. */
export function OwnLedger({ onOpenRates }: { onOpenRates: () => void }) {
  const userId = useCurrentUser().id;
  const balancesQuery = useBalances(userId);
  const ratesQuery = useRates();
  return (
    <QueryView query={balancesQuery}>
      {({ totals }) => (
        <QueryView query={ratesQuery}>
          {(rates) =>
            totals.length === 0 && rates.length === 0 ? (
              <NoRatesState onOpenRates={onOpenRates} />
            ) : (
              <LedgerEntryList userId={userId}>
                <BalanceCard balances={totals} debtLabel="You owe" creditLabel="Your credit" />
                <PaymentInfoCard />
              </LedgerEntryList>
            )
          }
        </QueryView>
      )}
    </QueryView>
  );
}
