import type { BookingRule, PickingGroup, Property } from '@/services/api/generated';
import { getYear } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { formatLocalDateTime } from '@/utils/formatDate';
import { getCityName, getDeviceTimeZone } from '@/utils/timeZones';

/** "Mon, Jul 5, 9:00 AM", with the year unless it is that of `today`. */
export function formatWindowTime(localDateTime: string, today: string): string {
  return formatLocalDateTime(localDateTime, {
    withYear: getYear(localDateTime) !== getYear(today),
  });
}

/** Returns the picking group of `userId` whose window is open, or else opens next. */
export function findNextPickingGroup(rule: BookingRule, userId: string): PickingGroup | undefined {
  return rule.pickingGroups.find(
    ({ memberIds, windowStatus }) => windowStatus !== 'closed' && memberIds.includes(userId),
  );
}

/** Says in one line what the rule means for `userId` now. */
export function describeRuleStatus(rule: BookingRule, userId: string, today: string): string {
  const { maxNightsPerPerson, openAllAt } = rule;
  const pickingGroup = findNextPickingGroup(rule, userId);
  if (rule.seasonEnd < today) return 'Ended';
  if (pickingGroup?.windowStatus === 'open') return 'Your turn is open';
  if (pickingGroup) return `Your turn opens ${formatWindowTime(pickingGroup.windowStart, today)}`;
  if (openAllAt && !rule.openToAll)
    return `Opens to everyone ${formatWindowTime(openAllAt, today)}`;
  if (maxNightsPerPerson) return `Up to ${formatCount(maxNightsPerPerson, 'night')} each`;
  return 'Open to everyone';
}

/** Returns a note for a device in another time zone than the property. */
export function describeTimeZone({ name, timezone }: Property): string | undefined {
  if (timezone === getDeviceTimeZone()) return undefined;
  return `Times are local to ${name} (${getCityName(timezone)} time).`;
}
