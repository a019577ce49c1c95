import type { BookingRule, BookingRuleInput, Member } from '@/services/api/generated';
import { countDays, getYear } from '@/utils/dates';
import { splitDateTime } from '@/utils/localDateTime';
import { formatNames } from '@/utils/memberNames';
import type { PickingGroupDraft, PickingSchedule } from '@/utils/pickingSchedule';

export type RuleFormValues = PickingSchedule & {
  name: string;
  seasonStart: string;
  seasonEnd: string;
  /** The text as typed. It is blank for a season without a cap. */
  maxNightsPerPerson: string;
};

const DEFAULT_DAYS_PER_WINDOW = 7;

/** Suggests the next June to August. */
export function createRuleFormValues(today: string): RuleFormValues {
  const year = getYear(today) + (today < `${getYear(today)}-06-01` ? 0 : 1);
  return {
    name: `Summer ${year}`,
    seasonStart: `${year}-06-01`,
    seasonEnd: `${year}-08-31`,
    maxNightsPerPerson: '',
    pickingGroups: [],
    daysPerWindow: DEFAULT_DAYS_PER_WINDOW,
    openAllAt: '',
  };
}

/** Leaves out those who are no longer among `members`, because the server would refuse them. */
export function toRuleFormValues(rule: BookingRule, members: Member[]): RuleFormValues {
  return {
    name: rule.name,
    seasonStart: rule.seasonStart,
    seasonEnd: rule.seasonEnd,
    maxNightsPerPerson: String(rule.maxNightsPerPerson ?? ''),
    pickingGroups: rule.pickingGroups.map(({ id, name, memberIds, windowStart, windowEnd }) => ({
      id,
      name: name === formatNames(memberIds, members) ? '' : name,
      memberIds: memberIds.filter((memberId) => members.some(({ userId }) => userId === memberId)),
      windowStart,
      windowEnd,
    })),
    daysPerWindow: countDaysPerWindow(rule),
    openAllAt: rule.openAllAt ?? '',
  };
}

export function toRuleInput(values: RuleFormValues, members: Member[]): BookingRuleInput {
  const capText = values.maxNightsPerPerson.trim();
  return {
    name: values.name,
    seasonStart: values.seasonStart,
    seasonEnd: values.seasonEnd,
    maxNightsPerPerson: capText ? Number(capText) : undefined,
    pickingGroups: values.pickingGroups.map((group, index) => ({
      ...group,
      name: getGroupName(group, index, members),
    })),
    openAllAt: values.openAllAt || undefined,
  };
}

/** Returns the typed name, or else the members' names, or else the position. */
export function getGroupName(group: PickingGroupDraft, index: number, members: Member[]): string {
  return group.name.trim() || formatNames(group.memberIds, members) || `Group ${index + 1}`;
}

function countDaysPerWindow({ pickingGroups }: BookingRule): number {
  const first = pickingGroups.at(0);
  if (!first) return DEFAULT_DAYS_PER_WINDOW;
  const nextStart = pickingGroups.at(1)?.windowStart ?? first.windowEnd;
  const dayCount = countDays(splitDateTime(first.windowStart).date, splitDateTime(nextStart).date);
  return Math.max(dayCount, 1);
}
