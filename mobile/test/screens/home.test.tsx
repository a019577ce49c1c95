import { screen } from '@testing-library/react-native';

import { buildBooking } from '@/test/builders/booking';
import { pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { mockBookings } from '@/test/mockBookings';
import { renderApp } from '@/test/renderApp';

test('Home lists the next three bookings by check-in, into next year', async () => {
  mockBookings(
    buildBooking({ id: 'fourth', checkIn: '2028-03-01', checkOut: '2028-03-02' }),
    buildBooking({ id: 'third', checkIn: '2028-02-01', checkOut: '2028-02-02' }),
    buildBooking({ id: 'second', checkIn: '2027-08-01', checkOut: '2027-08-02' }),
    buildBooking({ id: 'first', checkIn: '2027-07-10', checkOut: '2027-07-12' }),
    buildBooking({ id: 'past', checkIn: '2027-06-01', checkOut: '2027-06-02' }),
  );
  await renderApp('/');

  const subtitles = await screen.findAllByText(/ · Lake House$/);

  expect(subtitles.map(({ props }) => props.children)).toEqual([
    'Jul 10 – 12 · Lake House',
    'Aug 1 – 2 · Lake House',
    'Feb 1 – 2, 2028 · Lake House',
  ]);
});

test.each([
  { checkIn: '2027-07-02', expected: 'You · today' },
  { checkIn: '2027-07-03', expected: 'You · tomorrow' },
  { checkIn: '2027-07-04', expected: 'You' },
])('a booking from $checkIn is titled "$expected"', async ({ checkIn, expected }) => {
  mockBookings(buildBooking({ checkIn }));

  await renderApp('/');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('without upcoming bookings, Home leads to the booking form', async () => {
  const app = await renderApp('/');

  await pressButton('Book a stay');

  expect(app.getPathname()).toBe('/bookings/new');
});

test('a new admin is asked to add a property', async () => {
  mockApi('listProperties', { items: [] });

  await renderApp('/');

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

test('an admin who is the only member is asked to invite others', async () => {
  await renderApp('/');

  expect(await screen.findByText('Bring in the family')).toBeOnTheScreen();
});
