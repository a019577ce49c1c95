import { Redirect, useLocalSearchParams } from 'expo-router';

import { BalanceCard } from '@/components/cost/BalanceCard';
import { LedgerEntryList } from '@/components/cost/LedgerEntryList';
import { NewEntryButtons } from '@/components/cost/NewEntryButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useBalances } from '@/hooks/useLedger';
import { canManageCosts } from '@/utils/roles';

export default function MemberLedgerScreen() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const canManage = canManageCosts(useCurrentGroup());
  const balancesQuery = useBalances(userId);
  const member = balancesQuery.data?.items.at(0);

  if (!canManage) return <Redirect href="/costs" />;
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={member?.displayName ?? 'Ledger'} fallbackHref="/costs" />}
      footer={member && <NewEntryButtons userId={userId} />}
    >
      <QueryView query={balancesQuery}>
        {() =>
          member ? (
            <LedgerEntryList userId={userId}>
              <BalanceCard balances={member.balances} debtLabel="Owes" creditLabel="In credit" />
            </LedgerEntryList>
          ) : (
            <EmptyState icon="person" title="This person isn’t in the family" />
          )
        }
      </QueryView>
    </Screen>
  );
}
