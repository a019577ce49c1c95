import { formatNames } from './memberNames';

const PEOPLE = ['Maja Berg', 'Per Lindqvist', 'Elin', 'Jonas Berg', 'Jonas Okoye'].map(
  (displayName, index) => ({ userId: String(index), displayName }),
);

test.each([
  [[], ''],
  [['0'], 'Maja'],
  [['2', '1'], 'Per and Elin'],
  [['0', '1', '2'], 'Maja, Per and Elin'],
  [['0', '1', '2', '3'], 'Maja, Per and 2 others'],
  [['0', '4'], 'Maja and Jonas Okoye'],
])('formats the users %j as "%s"', (userIds, expected) => {
  expect(formatNames(userIds, PEOPLE)).toBe(expected);
});
