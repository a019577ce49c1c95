import { layoutBarSegments } from '@/utils/barSegments';
import { listWeekStarts } from '@/utils/dates';

const SUNDAY = 0;
const julyWeekStarts = listWeekStarts('2027-07', SUNDAY);

test('a bar runs from the middle of the check-in day to the middle of the check-out day', () => {
  const booking = { checkIn: '2027-07-13', checkOut: '2027-07-16' };

  const actual = layoutBarSegments([booking], julyWeekStarts);

  expect(actual).toEqual([
    { booking, weekIndex: 2, start: 2.5, end: 5.5, hasCheckIn: true, hasCheckOut: true },
  ]);
});

test('a bar continues to the edges of each week that it crosses', () => {
  const booking = { checkIn: '2027-07-03', checkOut: '2027-07-11' };

  const actual = layoutBarSegments([booking], julyWeekStarts);

  expect(actual).toMatchObject([
    { weekIndex: 0, start: 6.5, end: 7, hasCheckIn: true, hasCheckOut: false },
    { weekIndex: 1, start: 0, end: 7, hasCheckIn: false, hasCheckOut: false },
    { weekIndex: 2, start: 0, end: 0.5, hasCheckIn: false, hasCheckOut: true },
  ]);
});

test('two bars each take half of a turnover day', () => {
  const bookings = [
    { checkIn: '2027-07-04', checkOut: '2027-07-07' },
    { checkIn: '2027-07-07', checkOut: '2027-07-09' },
  ];

  const actual = layoutBarSegments(bookings, julyWeekStarts);

  expect(actual).toMatchObject([
    { weekIndex: 1, end: 3.5 },
    { weekIndex: 1, start: 3.5 },
  ]);
});

test.each([
  { month: '2027-11', expected: 0 },
  { month: '2027-12', expected: 1 },
  { month: '2028-01', expected: 2 },
])('28 December to 3 January has $expected segments in $month', ({ month, expected }) => {
  const booking = { checkIn: '2027-12-28', checkOut: '2028-01-03' };

  expect(layoutBarSegments([booking], listWeekStarts(month, SUNDAY))).toHaveLength(expected);
});
