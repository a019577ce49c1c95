import { screen } from '@testing-library/react-native';

import { buildBooking, buildOtherMemberBooking } from '@/test/builders/booking';
import { buildGroup } from '@/test/builders/group';
import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookings, suspendListBookings } from '@/test/mockBookings';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const MISSING_TEXT = 'This stay isn’t on your family’s calendar';
const endedDates = { checkIn: '2027-06-20', checkOut: '2027-07-01' };

function listActions() {
  return ['Edit', 'Cancel stay'].filter((name) => screen.queryByRole('button', { name }));
}

test('the details show the dates, owner, guest count and note', async () => {
  mockBookings(buildOtherMemberBooking({ guests: 4, note: 'Bringing the kayaks' }));

  await renderApp('/bookings/booking-2');

  expect(await screen.findByText('Jul 7 – 9, 2027')).toBeOnTheScreen();
  for (const text of [
    'Lake House',
    '2 nights',
    'Jonas Lindqvist',
    '4 guests',
    'Bringing the kayaks',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  { name: 'their future booking', booking: buildBooking(), expected: ['Edit', 'Cancel stay'] },
  {
    name: 'their booking on its check-in day',
    booking: buildBooking({ checkIn: '2027-07-02' }),
    expected: ['Edit', 'Cancel stay'],
  },
  {
    name: 'their booking in progress',
    booking: buildBooking({ checkIn: '2027-07-01' }),
    expected: ['Edit'],
  },
  { name: 'their ended booking', booking: buildBooking(endedDates), expected: [] },
  { name: 'another member’s booking', booking: buildOtherMemberBooking(), expected: [] },
])('a member’s actions on $name are $expected', async ({ booking, expected }) => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  mockBookings(booking);

  await renderApp(`/bookings/${booking.id}`);
  await screen.findByText('Lake House');

  expect(listActions()).toEqual(expected);
});

test('an admin can edit and cancel another member’s ended booking', async () => {
  mockBookings(buildOtherMemberBooking(endedDates));

  await renderApp('/bookings/booking-2');
  await screen.findByText('Ended');

  expect(listActions()).toEqual(['Edit', 'Cancel stay']);
});

test('a cancelled booking leaves the calendar before the list is refetched', async () => {
  mockBookings(buildBooking());
  mockApi('cancelBooking', buildBooking({ status: 'cancelled', version: 2 }));
  await renderApp('/calendar');
  await pressButton(/4 nights/);
  suspendListBookings();

  await pressButton('Cancel stay');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('No stays yet — tap a day to book')).toBeOnTheScreen();
});

test('cancelling offline needs a connection', async () => {
  mockBookings(buildBooking());
  await renderApp('/bookings/booking-1');
  await pressButton('Cancel stay');
  await goOffline();

  await pressButton('Yes, cancel');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('a booking that is cancelled while open says so and loses its actions', async () => {
  mockBookings(buildBooking());
  await renderApp('/bookings/booking-1');
  await screen.findByText('Tomorrow');
  mockBookings(buildBooking({ status: 'cancelled', version: 2 }));

  await emitRealtimeEvent('booking.cancelled');

  expect(await screen.findByText('This stay was cancelled')).toBeOnTheScreen();
  expect(listActions()).toEqual([]);
});

test('a missing booking leads to the calendar', async () => {
  mockApiError('getBooking', 404, { code: 'not_found', message: 'This is no longer here.' });
  const app = await renderApp('/bookings/unknown');
  await screen.findByText(MISSING_TEXT);

  await pressButton('Open the calendar');

  expect(app.getPathname()).toBe('/calendar');
});

test('a booking of another group is reported as missing', async () => {
  mockBookings(buildBooking({ propertyId: 'other-group-property' }));

  await renderApp('/bookings/booking-1');

  expect(await screen.findByText(MISSING_TEXT)).toBeOnTheScreen();
});
