import { Banner } from '@/components/ui/Banner';
import { useBookingRules } from '@/hooks/useBookingRules';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useProperties } from '@/hooks/useProperties';
import { useToday } from '@/hooks/useToday';
import type { BookingRule, Property } from '@/services/api/generated';
import { splitDateTime } from '@/utils/localDateTime';

import { bookInSeason } from './bookInSeason';
import { findNextPickingGroup, formatWindowTime } from './describeRule';

/** One banner for each season in which the signed-in member's window is open. */
export function TurnOpenBanners() {
  const { data: rules } = useBookingRules();
  const { data: properties } = useProperties();
  return rules?.map((rule) => {
    const property = properties?.find(({ id, archived }) => id === rule.propertyId && !archived);
    return property && <TurnOpenBanner key={rule.id} rule={rule} property={property} />;
  });
}

function TurnOpenBanner({ rule, property }: { rule: BookingRule; property: Property }) {
  const pickingGroup = findNextPickingGroup(rule, useCurrentUser().id);
  const today = useToday(property);
  if (pickingGroup?.windowStatus !== 'open') return null;
  // An offline copy keeps its status after the window has closed.
  if (splitDateTime(pickingGroup.windowEnd).date < today) return null;

  return (
    <Banner
      tone="success"
      icon="megaphone"
      title="Your turn is open"
      message={`${property.name}, ${rule.name}\nUntil ${formatWindowTime(pickingGroup.windowEnd, today)}`}
      action={{
        label: 'Book',
        accessibilityLabel: `Book ${rule.name}`,
        onPress: () => bookInSeason(rule, today),
      }}
    />
  );
}
