import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBookingRules } from '@/hooks/useBookingRules';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useToday } from '@/hooks/useToday';
import type { BookingRule, Property } from '@/services/api/generated';
import { canManageProperty } from '@/utils/roles';

import { RuleCard } from './RuleCard';

/** A property's current and coming seasons, then its past ones, latest first. */
export function RuleList({ property }: { property: Property }) {
  const rulesQuery = useBookingRules();
  const today = useToday(property);
  const canManage = canManageProperty(useCurrentGroup(), property.id);
  const rules = rulesQuery.data?.filter(({ propertyId }) => propertyId === property.id) ?? [];
  const activeRules = rules.filter(({ seasonEnd }) => seasonEnd >= today);
  const pastRules = rules.filter(({ seasonEnd }) => seasonEnd < today).reverse();
  const addAction = {
    label: 'Add season',
    onPress: () => router.push({ pathname: '/seasons/new', params: { propertyId: property.id } }),
  };

  function renderSection(title: string, sectionRules: BookingRule[]) {
    return (
      <>
        {sectionRules.length > 0 && <SectionHeader title={title} />}
        {sectionRules.map((rule) => (
          <RuleCard key={rule.id} rule={rule} property={property} />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Booking rules" fallbackHref="/calendar" />}
      footer={canManage && rules.length > 0 && <Button icon="add" {...addAction} />}
      onRefresh={rulesQuery.refetch}
    >
      <QueryView query={rulesQuery}>
        {() =>
          rules.length === 0 ? (
            <EmptyState
              icon="sunny"
              title={`Anyone can book any free night at ${property.name}`}
              message="A season shares out the busy weeks, with turns to pick and a limit on nights."
              action={canManage ? addAction : undefined}
            />
          ) : (
            <>
              {renderSection(`Seasons at ${property.name}`, activeRules)}
              {renderSection('Past seasons', pastRules)}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
