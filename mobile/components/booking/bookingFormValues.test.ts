import { rebaseFormValues, toFormValues } from '@/components/booking/bookingFormValues';
import { buildBooking } from '@/test/builders/booking';

const baseBooking = buildBooking({ checkIn: '2027-07-03', checkOut: '2027-07-07', note: 'Kayaks' });

test('an edited field replaces the value of the latest version', () => {
  const values = { ...toFormValues(baseBooking), note: '' };

  const actual = rebaseFormValues(values, baseBooking, { ...baseBooking, note: 'Canoes' });

  expect(actual.note).toBe('');
});

test('editing one date keeps both dates of the form', () => {
  const values = { ...toFormValues(baseBooking), checkOut: '2027-07-08' };
  const latestBooking = { ...baseBooking, checkIn: '2027-08-01', checkOut: '2027-08-05' };

  const actual = rebaseFormValues(values, baseBooking, latestBooking);

  expect(actual).toMatchObject({ checkIn: '2027-07-03', checkOut: '2027-07-08' });
});
