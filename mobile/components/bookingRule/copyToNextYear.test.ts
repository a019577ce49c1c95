import { buildPickingGroup } from '@/test/builders/bookingRule';

import { copyToNextYear } from './copyToNextYear';
import { createRuleFormValues, type RuleFormValues } from './ruleFormValues';

function copyValues(overrides: Partial<RuleFormValues>, today = '2027-01-01') {
  return copyToNextYear({ ...createRuleFormValues(today), ...overrides }, today);
}

test.each([
  ['Summer', 'Summer'],
  ['Summer 2027', 'Summer 2028'],
  ['Winter 2027–28', 'Winter 2028–29'],
  ['Winter 2029/2030', 'Winter 2030/2031'],
  ['Weeks 28-31, 2027', 'Weeks 28-31, 2028'],
])('the name "%s" becomes "%s"', (name, expected) => {
  expect(copyValues({ name }).name).toBe(expected);
});

test.each([
  ['2027-02-28', '2028-02-29'],
  ['2028-02-29', '2029-02-28'],
  ['2028-02-28', '2029-02-28'],
])('a season that ends on %s next ends on %s', (seasonEnd, expected) => {
  expect(copyValues({ seasonEnd }).seasonEnd).toBe(expected);
});

test('a window that ends on a leap day keeps its length', () => {
  const group = buildPickingGroup({
    windowStart: '2028-02-28T09:00',
    windowEnd: '2028-02-29T09:00',
  });

  const [actual] = copyValues({ pickingGroups: [group] }).pickingGroups;

  expect(actual).toMatchObject({ windowStart: '2029-02-28T09:00', windowEnd: '2029-03-01T09:00' });
});

test('a schedule copied more than a year after its start begins tomorrow', () => {
  const group = buildPickingGroup({
    windowStart: '2027-01-09T09:00',
    windowEnd: '2027-01-15T21:00',
  });

  const actual = copyValues(
    { pickingGroups: [group], openAllAt: '2027-01-16T09:00' },
    '2028-01-20',
  );

  expect(actual).toMatchObject({
    pickingGroups: [{ windowStart: '2028-01-21T09:00', windowEnd: '2028-01-27T21:00' }],
    openAllAt: '2028-01-28T09:00',
  });
});

test.each([
  ['', ''],
  ['2027-04-01T09:00', '2028-04-01T09:00'],
])('without groups, the openAllAt "%s" becomes "%s"', (openAllAt, expected) => {
  expect(copyValues({ openAllAt }).openAllAt).toBe(expected);
});
