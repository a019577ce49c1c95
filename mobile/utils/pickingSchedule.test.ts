import {
  appendGroup,
  fillWindows,
  moveGroup,
  removeGroup,
  rotateGroups,
  updateGroup,
  type PickingSchedule,
} from './pickingSchedule';

const TODAY = '2027-02-28';

/** Builds weekly windows from March 1, for one group per letter of `memberIds`. */
function buildSchedule(memberIds: string): PickingSchedule {
  return [...memberIds].reduce<PickingSchedule>(
    (schedule, memberId, index) =>
      appendGroup(schedule, { id: String(index), memberIds: [memberId] }, TODAY),
    { pickingGroups: [], daysPerWindow: 7, openAllAt: '' },
  );
}

function listStarts({ pickingGroups }: PickingSchedule): string[] {
  return pickingGroups.map(({ memberIds, windowStart }) => `${memberIds.join()} ${windowStart}`);
}

test('appended groups take consecutive windows from tomorrow morning', () => {
  const actual = buildSchedule('AB');

  expect(listStarts(actual)).toEqual(['A 2027-03-01T09:00', 'B 2027-03-08T09:00']);
  expect(actual.openAllAt).toBe('2027-03-15T09:00');
});

test('a first start and a length fill in every window and openAllAt', () => {
  const actual = fillWindows({ ...buildSchedule('AB'), daysPerWindow: 3 }, '2027-03-30T18:30');

  expect(actual).toMatchObject({
    pickingGroups: [
      { windowStart: '2027-03-30T18:30', windowEnd: '2027-04-02T18:30' },
      { windowStart: '2027-04-02T18:30', windowEnd: '2027-04-05T18:30' },
    ],
    openAllAt: '2027-04-05T18:30',
  });
});

test('a moved group takes the window of its new position', () => {
  const actual = listStarts(moveGroup(buildSchedule('ABC'), 2, 0));

  expect(actual).toEqual(['C 2027-03-01T09:00', 'A 2027-03-08T09:00', 'B 2027-03-15T09:00']);
});

test('removing a group whose window is still to come closes the gap', () => {
  const schedule = buildSchedule('ABC');

  const actual = removeGroup(schedule, schedule.pickingGroups[1], TODAY);

  expect(listStarts(actual)).toEqual(['A 2027-03-01T09:00', 'C 2027-03-08T09:00']);
  expect(actual.openAllAt).toBe('2027-03-15T09:00');
});

test('removing a group whose window has begun leaves the other windows', () => {
  const schedule = buildSchedule('ABC');

  const actual = removeGroup(schedule, schedule.pickingGroups[0], '2027-03-10');

  expect(listStarts(actual)).toEqual(['B 2027-03-08T09:00', 'C 2027-03-15T09:00']);
});

test('removing the only group makes the season always open', () => {
  const schedule = buildSchedule('A');

  expect(removeGroup(schedule, schedule.pickingGroups[0], TODAY).openAllAt).toBe('');
});

test.each([
  ['stays when a window ends before it', '2027-03-20T09:00', '2027-04-01T09:00'],
  ['moves when a window ends after it', '2027-04-10T09:00', '2027-04-10T09:00'],
])('a chosen openAllAt %s', (_name, windowEnd, expected) => {
  const schedule = { ...buildSchedule('A'), openAllAt: '2027-04-01T09:00' };

  const actual = updateGroup(schedule, { ...schedule.pickingGroups[0], windowEnd });

  expect(actual.openAllAt).toBe(expected);
});

test.each([
  ['ABCD', 'BCDA'],
  ['ABCCBA', 'BCAACB'],
  ['A', 'A'],
])('the order %s rotates to %s', (order, expected) => {
  const actual = rotateGroups(buildSchedule(order).pickingGroups);

  expect(actual.flatMap(({ memberIds }) => memberIds).join('')).toBe(expected);
});
