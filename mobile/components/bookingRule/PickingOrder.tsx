import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OrderMarker } from '@/components/ui/OrderMarker';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import type { Member, MemberNights, PickingGroup } from '@/services/api/generated';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange } from '@/utils/formatDate';
import { getShortName } from '@/utils/memberNames';
import { sumNights } from '@/utils/memberNights';

import { describeTimeZone, formatWindowTime } from './describeRule';
import type { LoadedRule } from './RuleLoader';

const MARKER_TONES = { upcoming: 'primary', open: 'success', closed: 'muted' } as const;

const openBadge = <Badge tone="success" label="Open now" />;

/** Shows who books when. A season that is always open has no order to show. */
export function PickingOrder({ rule, property, members }: LoadedRule) {
  const userId = useCurrentUser().id;
  const today = useToday(property);
  const timeZoneNote = describeTimeZone(property);
  if (!rule.openAllAt) return null;

  function renderGroup(group: PickingGroup) {
    const status = group.windowStatus;
    const memberNames = listUnnamedMembers(group, members, userId);
    return (
      <ListRow
        key={group.id}
        title={group.memberIds.includes(userId) ? `${group.name} (you)` : group.name}
        subtitle={describeWindow(group, rule.memberNights, today)}
        leading={
          <OrderMarker
            tone={MARKER_TONES[status]}
            content={status === 'closed' ? 'checkmark' : group.order}
          />
        }
        trailing={status === 'open' && openBadge}
      >
        {memberNames.length > 0 && (
          <Text variant="label" tone="muted">
            With {memberNames.join(', ')}
          </Text>
        )}
      </ListRow>
    );
  }

  const isOpenToAll = rule.openToAll && today <= rule.seasonEnd;
  return (
    <>
      <SectionHeader title="Picking order" />
      <ListCard>
        {rule.pickingGroups.map(renderGroup)}
        <ListRow
          title="Open to everyone"
          subtitle={`From ${formatWindowTime(rule.openAllAt, today)}`}
          leading={<OrderMarker content="people" tone={isOpenToAll ? 'success' : 'primary'} />}
          trailing={isOpenToAll && openBadge}
        />
      </ListCard>
      {timeZoneNote ? (
        <Text variant="caption" tone="muted">
          {timeZoneNote}
        </Text>
      ) : null}
    </>
  );
}

/** Lists the members whom the row's title leaves out. */
function listUnnamedMembers(group: PickingGroup, members: Member[], currentUserId: string) {
  // Whole words are compared, because "The Johnsons" does not name John.
  const titleWords = group.name.split(/[\s,&+/]+/);
  return members
    .filter(({ userId }) => group.memberIds.includes(userId) && userId !== currentUserId)
    .map((member) => getShortName(member, members))
    .filter((name) => !name.split(' ').every((word) => titleWords.includes(word)));
}

function describeWindow(group: PickingGroup, memberNights: MemberNights[], today: string): string {
  switch (group.windowStatus) {
    case 'upcoming':
      return `Opens ${formatWindowTime(group.windowStart, today)}`;
    case 'open':
      return `Until ${formatWindowTime(group.windowEnd, today)}`;
    case 'closed': {
      const nights = formatCount(sumNights(memberNights, group.memberIds), 'night');
      return `${formatDateRange(group.windowStart, group.windowEnd)} · ${nights} booked`;
    }
  }
}
