import {
  addDays,
  addMonths,
  countMonths,
  getLastDate,
  getMonth,
  isValidDate,
  listWeekStarts,
  toDeviceDateTime,
} from '@/utils/dates';
import { setDeviceTimeZone } from '@/test/deviceTimeZone';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('on a device in %s', (timeZone) => {
  beforeEach(() => setDeviceTimeZone(timeZone));

  test.each([
    { date: '2027-07-31', dayCount: 1, expected: '2027-08-01' },
    { date: '2027-03-13', dayCount: 2, expected: '2027-03-15' },
    { date: '2027-11-06', dayCount: 2, expected: '2027-11-08' },
    { date: '2028-03-01', dayCount: -1, expected: '2028-02-29' },
  ])('addDays($date, $dayCount) is $expected', ({ date, dayCount, expected }) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('the month after 31 January is February', () => {
    expect(addMonths(getMonth('2027-01-31'), 1)).toBe('2027-02');
  });

  test('countMonths crosses a year boundary', () => {
    expect(countMonths('2027-11', '2028-02')).toBe(3);
  });

  test.each([
    { month: '2027-02', expected: '2027-02-28' },
    { month: '2028-02', expected: '2028-02-29' },
    { month: '2027-12', expected: '2027-12-31' },
  ])('getLastDate($month) is $expected', ({ month, expected }) => {
    expect(getLastDate(month)).toBe(expected);
  });

  test.each([
    { month: '2027-07', firstWeekday: 0, expected: { first: '2027-06-27', count: 5 } },
    { month: '2027-08', firstWeekday: 0, expected: { first: '2027-08-01', count: 5 } },
    { month: '2027-08', firstWeekday: 1, expected: { first: '2027-07-26', count: 6 } },
    { month: '2027-02', firstWeekday: 1, expected: { first: '2027-02-01', count: 4 } },
    { month: '2027-07', firstWeekday: 6, expected: { first: '2027-06-26', count: 6 } },
  ])('listWeekStarts($month, $firstWeekday) is $expected', ({ month, firstWeekday, expected }) => {
    const actual = listWeekStarts(month, firstWeekday);

    expect({ first: actual[0], count: actual.length }).toEqual(expected);
  });
});

test.each([
  { timeZone: 'America/Los_Angeles', expected: '2027-12-31T20:00' },
  { timeZone: 'Pacific/Auckland', expected: '2028-01-01T17:00' },
])('toDeviceDateTime converts an instant to $timeZone', ({ timeZone, expected }) => {
  setDeviceTimeZone(timeZone);

  expect(toDeviceDateTime('2028-01-01T04:00:00Z')).toBe(expected);
});

test.each([
  { value: '2027-07-03', expected: true },
  { value: '2027-02-30', expected: false },
  { value: '2027-7-3', expected: false },
  { value: 'Invalid Date', expected: false },
  { value: '', expected: false },
])('isValidDate("$value") is $expected', ({ value, expected }) => {
  expect(isValidDate(value)).toBe(expected);
});
