import { selectDate } from '@/utils/dateSelection';

const selection = { checkIn: '2027-07-12', checkOut: '2027-07-16' };

test.each([
  ['checkOut', '2027-07-20', { checkIn: '2027-07-12', checkOut: '2027-07-20' }],
  ['checkOut', '2027-07-12', { checkIn: '2027-07-12', checkOut: '' }],
  ['checkOut', '2027-07-10', { checkIn: '2027-07-10', checkOut: '' }],
  ['checkIn', '2027-07-10', { checkIn: '2027-07-10', checkOut: '2027-07-16' }],
  ['checkIn', '2027-07-16', { checkIn: '2027-07-16', checkOut: '' }],
  [null, '2027-07-14', { checkIn: '2027-07-14', checkOut: '' }],
] as const)(
  'from 12 to 16 July, with active field %s, %s gives %j',
  (activeField, date, expected) => {
    expect(selectDate(selection, activeField, date)).toEqual(expected);
  },
);

test('a check-out cannot be selected before there is a check-in', () => {
  const actual = selectDate({ checkIn: '', checkOut: '' }, 'checkOut', '2027-07-16');

  expect(actual).toEqual({ checkIn: '2027-07-16', checkOut: '' });
});
