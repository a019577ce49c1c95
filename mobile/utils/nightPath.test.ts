import { listWeekStarts } from '@/utils/dates';
import { buildNightPath } from '@/utils/nightPath';

const layout = { month: '2027-07', weekStarts: listWeekStarts('2027-07', 0), rowHeight: 10 };

test.each([
  ['covers the nights but not the check-out day', '2027-07-13', '2027-07-16', 'M2 20H5'],
  ['continues in the next week', '2027-07-03', '2027-07-07', 'M6 0H7M0 10H3'],
  ['omits a week that has only the check-out day', '2027-07-09', '2027-07-11', 'M5 10H7'],
  ['starts no earlier than the month', '2027-06-28', '2027-07-03', 'M4 0H6'],
  ['is empty when no night is in the month', '2027-06-28', '2027-07-01', ''],
])('the path %s', (_description, checkIn, checkOut, expected) => {
  expect(buildNightPath([{ checkIn, checkOut }], layout)).toBe(expected);
});
