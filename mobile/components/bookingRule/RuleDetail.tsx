import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import { useToday } from '@/hooks/useToday';
import { formatDateRange } from '@/utils/formatDate';
import { sumNights } from '@/utils/memberNights';
import { canManageProperty } from '@/utils/roles';

import { bookInSeason } from './bookInSeason';
import { DeleteRuleButton } from './DeleteRuleButton';
import { MemberNightsCard } from './MemberNightsCard';
import { NightsSummaryCard } from './NightsSummaryCard';
import { PickingOrder } from './PickingOrder';
import type { LoadedRule } from './RuleLoader';

/** The season screen: the member's own nights, the picking order and everyone's nights. */
export function RuleDetail({ rule, property, members }: LoadedRule) {
  const userId = useCurrentUser().id;
  const today = useToday(property);
  const refetchQueries = useRefetchActiveQueries();
  const canManage = canManageProperty(useCurrentGroup(), property.id);
  const canBook = today <= rule.seasonEnd && !property.archived;
  const seasonDates = formatDateRange(rule.seasonStart, rule.seasonEnd, { withYear: true });
  const editAction = { label: 'Edit', onPress: () => router.push(`/seasons/${rule.id}/edit`) };

  return (
    <Screen
      header={
        <ScreenHeader
          title={rule.name}
          fallbackHref="/calendar"
          action={canManage ? editAction : undefined}
        />
      }
      footer={canBook && <Button label="Book a stay" onPress={() => bookInSeason(rule, today)} />}
      onRefresh={refetchQueries}
    >
      <NightsSummaryCard
        caption={`${property.name} · ${seasonDates}`}
        nightCount={sumNights(rule.memberNights, [userId])}
        totalCount={rule.maxNightsPerPerson}
        suffix={rule.maxNightsPerPerson ? 'used' : 'booked by you'}
        color={property.color}
      />
      <PickingOrder rule={rule} property={property} members={members} />
      <SectionHeader
        title="Nights this season"
        action={{
          label: 'All seasons',
          onPress: () => router.dismissTo(`/properties/${property.id}/rules`),
        }}
      />
      <MemberNightsCard
        memberNights={rule.memberNights}
        members={members}
        maxNightCount={rule.maxNightsPerPerson}
        color={property.color}
      />
      {canManage && (
        <>
          <Button
            variant="secondary"
            icon="copy-outline"
            label="Copy to next year"
            onPress={() => router.push(`/seasons/${rule.id}/copy`)}
          />
          <DeleteRuleButton rule={rule} />
        </>
      )}
    </Screen>
  );
}
