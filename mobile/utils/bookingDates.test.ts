import { setDeviceTimeZone } from '@/test/deviceTimeZone';
import { countNights, includesNight, intersectsRange } from '@/utils/bookingDates';

test.each([
  { checkIn: '2027-03-27', checkOut: '2027-03-29' },
  { checkIn: '2027-10-30', checkOut: '2027-11-01' },
])('$checkIn to $checkOut is 2 nights across the DST change in Oslo', (booking) => {
  setDeviceTimeZone('Europe/Oslo');

  expect(countNights(booking)).toBe(2);
});

test.each([
  { date: '2027-07-02', expected: false },
  { date: '2027-07-03', expected: true },
  { date: '2027-07-06', expected: true },
  { date: '2027-07-07', expected: false },
])('includesNight of 3 to 7 July is $expected for $date', ({ date, expected }) => {
  expect(includesNight({ checkIn: '2027-07-03', checkOut: '2027-07-07' }, date)).toBe(expected);
});

test.each([
  { firstDate: '2027-11-01', lastDate: '2027-11-30', expected: false },
  { firstDate: '2027-12-01', lastDate: '2027-12-31', expected: true },
  { firstDate: '2028-01-01', lastDate: '2028-01-31', expected: true },
  { firstDate: '2028-01-03', lastDate: '2028-01-09', expected: true },
  { firstDate: '2028-01-04', lastDate: '2028-01-10', expected: false },
])(
  'intersectsRange of 28 December to 3 January is $expected for $firstDate to $lastDate',
  ({ firstDate, lastDate, expected }) => {
    const booking = { checkIn: '2027-12-28', checkOut: '2028-01-03' };

    expect(intersectsRange(booking, firstDate, lastDate)).toBe(expected);
  },
);
