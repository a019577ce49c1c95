import { addDays } from './dates';
import { addDaysToDateTime, joinDateTime, splitDateTime } from './localDateTime';

export type PickingGroupDraft = {
  /** A stored picking group's ID, or a new one that only identifies the row until it is saved. */
  id: string;
  /** Empty when the group is named after its members. */
  name: string;
  memberIds: string[];
  windowStart: string;
  windowEnd: string;
};

/** Who books when. `openAllAt` is empty for a season that is always open. */
export type PickingSchedule = {
  pickingGroups: PickingGroupDraft[];
  daysPerWindow: number;
  openAllAt: string;
};

/** Returns tomorrow morning, so that saving a draft opens no window by surprise. */
export function getDefaultStart(today: string): string {
  return joinDateTime(addDays(today, 1), '09:00');
}

/** Gives the groups consecutive windows from `firstStart`, and opens to everyone after the last. */
export function fillWindows(schedule: PickingSchedule, firstStart: string): PickingSchedule {
  const { pickingGroups, daysPerWindow } = schedule;
  const getStart = (index: number) => addDaysToDateTime(firstStart, index * daysPerWindow);
  return {
    daysPerWindow,
    pickingGroups: pickingGroups.map((group, index) => ({
      ...group,
      windowStart: getStart(index),
      windowEnd: getStart(index + 1),
    })),
    openAllAt: getStart(pickingGroups.length),
  };
}

/** Adds a group whose window follows the last one. */
export function appendGroup(
  schedule: PickingSchedule,
  group: Pick<PickingGroupDraft, 'id' | 'memberIds'>,
  today: string,
): PickingSchedule {
  const windowStart = getLastEnd(schedule.pickingGroups) || getDefaultStart(today);
  const windowEnd = addDaysToDateTime(windowStart, schedule.daysPerWindow);
  const addedGroup = { ...group, name: '', windowStart, windowEnd };
  return replaceGroups(schedule, [...schedule.pickingGroups, addedGroup]);
}

export function updateGroup(schedule: PickingSchedule, group: PickingGroupDraft): PickingSchedule {
  const groups = schedule.pickingGroups.map((other) => (other.id === group.id ? group : other));
  return replaceGroups(schedule, groups);
}

/** Reorders the groups. Each window stays at its position in the order. */
export function moveGroup(
  schedule: PickingSchedule,
  fromIndex: number,
  toIndex: number,
): PickingSchedule {
  const groups = [...schedule.pickingGroups];
  groups.splice(toIndex, 0, ...groups.splice(fromIndex, 1));
  return replaceGroups(schedule, assignWindows(groups, schedule.pickingGroups));
}

/** Later groups move up a window, unless that would hand one of them a window that has begun. */
export function removeGroup(
  schedule: PickingSchedule,
  removedGroup: PickingGroupDraft,
  today: string,
): PickingSchedule {
  const groups = schedule.pickingGroups.filter(({ id }) => id !== removedGroup.id);
  const hasBegun = splitDateTime(removedGroup.windowStart).date <= today;
  return replaceGroups(schedule, hasBegun ? groups : assignWindows(groups, schedule.pickingGroups));
}

/**
 * Sends the first group to the end of the order. Groups with the same members are one household in
 * several rounds, so A B C C B A becomes B C A A C B.
 */
export function rotateGroups(groups: PickingGroupDraft[]): PickingGroupDraft[] {
  const memberKeys = groups.map(({ memberIds }) => [...memberIds].sort().join());
  const distinctKeys = [...new Set(memberKeys)];
  return groups.map((group, index) => {
    const nextKeyIndex = (distinctKeys.indexOf(memberKeys[index]) + 1) % distinctKeys.length;
    const { name, memberIds } = groups[memberKeys.indexOf(distinctKeys[nextKeyIndex])];
    return { ...group, name, memberIds };
  });
}

/** Sets the groups. `openAllAt` follows the last window's end, unless it was set to a later time. */
function replaceGroups(schedule: PickingSchedule, groups: PickingGroupDraft[]): PickingSchedule {
  const { openAllAt } = schedule;
  const lastEnd = getLastEnd(groups);
  const followsLastEnd = openAllAt === getLastEnd(schedule.pickingGroups) || openAllAt < lastEnd;
  return { ...schedule, pickingGroups: groups, openAllAt: followsLastEnd ? lastEnd : openAllAt };
}

function assignWindows(groups: PickingGroupDraft[], windowSources: PickingGroupDraft[]) {
  return groups.map((group, index) => {
    const { windowStart, windowEnd } = windowSources[index];
    return { ...group, windowStart, windowEnd };
  });
}

/** Returns the latest `windowEnd`, or an empty string when there are no groups. */
function getLastEnd(groups: PickingGroupDraft[]): string {
  return groups.reduce((lastEnd, { windowEnd }) => (windowEnd > lastEnd ? windowEnd : lastEnd), '');
}
