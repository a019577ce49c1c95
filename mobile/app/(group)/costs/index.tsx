import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GroupLedger } from '@/components/cost/GroupLedger';
import { NewEntryButtons } from '@/components/cost/NewEntryButtons';
import { OwnLedger } from '@/components/cost/OwnLedger';
import { RateList } from '@/components/cost/RateList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentGroup } from '@/hooks/useGroups';
import { spacing } from '@/theme';
import { canManageCosts } from '@/utils/roles';

const SEGMENTS = [
  { value: 'own', label: 'Mine' },
  { value: 'group', label: 'Ledger' },
  { value: 'rates', label: 'Rates' },
] as const;

export default function CostsScreen() {
  const canManage = canManageCosts(useCurrentGroup());
  const [selectedSegment, setSelectedSegment] = useState<'own' | 'group' | 'rates'>('own');
  const segment = canManage ? selectedSegment : 'own';
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Costs" fallbackHref="/more" />}
      footer={segment === 'group' && <NewEntryButtons />}
    >
      {canManage && (
        <SegmentedControl
          options={SEGMENTS}
          value={segment}
          onChange={setSelectedSegment}
          style={styles.segments}
        />
      )}
      {segment === 'own' && <OwnLedger onOpenRates={() => setSelectedSegment('rates')} />}
      {segment === 'group' && <GroupLedger />}
      {segment === 'rates' && <RateList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginTop: spacing.md, marginBottom: spacing.xs, marginHorizontal: spacing.lg },
});
