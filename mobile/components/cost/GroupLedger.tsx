import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBalances } from '@/hooks/useLedger';

import { BalanceCard } from './BalanceCard';
import { ExportLedgerButton } from './ExportLedgerButton';
import { LedgerEntryList } from './LedgerEntryList';
import { MemberBalanceRow } from './MemberBalanceRow';
import { PaymentInfoCard } from './PaymentInfoCard';

/** Shows a financial admin the balances and entries of every member. */
export function GroupLedger() {
  const balancesQuery = useBalances();
  return (
    <QueryView query={balancesQuery}>
      {({ items, totals }) => (
        <LedgerEntryList>
          <BalanceCard balances={totals} debtLabel="Owed in total" creditLabel="Credit in total" />
          <SectionHeader title="Balances" />
          <ListCard>
            {items.map((member) => (
              <MemberBalanceRow key={member.userId} member={member} />
            ))}
          </ListCard>
          <PaymentInfoCard />
          <ExportLedgerButton />
        </LedgerEntryList>
      )}
    </QueryView>
  );
}
