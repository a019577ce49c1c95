import { router } from 'expo-router';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import type { BookingRule, Property } from '@/services/api/generated';
import { formatDateRange } from '@/utils/formatDate';

import { describeRuleStatus, findNextPickingGroup } from './describeRule';

/** A season in a list, with what it means for the signed-in member now. */
export function RuleCard({ rule, property }: { rule: BookingRule; property: Property }) {
  const userId = useCurrentUser().id;
  const today = useToday(property);
  const isWindowOpen = findNextPickingGroup(rule, userId)?.windowStatus === 'open';
  return (
    <ListCard edgeColor={property.color}>
      <ListRow
        title={rule.name}
        subtitle={formatDateRange(rule.seasonStart, rule.seasonEnd, { withYear: true })}
        onPress={() => router.push(`/seasons/${rule.id}`)}
      >
        <Text variant="label" bold={isWindowOpen} tone={isWindowOpen ? 'success' : 'muted'}>
          {describeRuleStatus(rule, userId, today)}
        </Text>
      </ListRow>
    </ListCard>
  );
}
