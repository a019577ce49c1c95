import { screen } from '@testing-library/react-native';

import type { Booking } from '@/services/api/generated';
import { buildBooking, buildOtherMemberBooking } from '@/test/builders/booking';
import { buildGroup } from '@/test/builders/group';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookings } from '@/test/mockBookings';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const conflict = { code: 'conflict', message: 'Someone changed this stay.' };

async function openForm(booking: Booking) {
  mockBookings(booking);
  const quoteBooking = mockApi('quoteBooking', {});
  await renderApp(`/bookings/${booking.id}/edit`);
  await screen.findByText('These dates are free');
  return { quoteBooking };
}

/** Returns the body of the update request. */
async function saveForm() {
  const updateBooking = mockApi('updateBooking', buildBooking({ version: 3 }));
  await pressButton('Save');
  return updateBooking.mock.lastCall?.[0].body;
}

async function saveNoteAfterConcurrentEdit() {
  await openForm(buildBooking());
  await fillField('Note', 'Bringing the kayaks');
  mockBookings(buildBooking({ checkOut: '2027-07-09', guests: 5, version: 2 }));
  await emitRealtimeEvent('booking.updated');
  const updateBooking = mockApiError('updateBooking', 409, conflict);
  await pressButton('Save');
  await screen.findByText(conflict.message);
  return { updateBooking };
}

test('a booking is not checked against itself', async () => {
  const { quoteBooking } = await openForm(buildBooking());

  expect(quoteBooking.mock.lastCall?.[0].body.bookingId).toBe('booking-1');
  expect(screen.getByLabelText('Monday, July 5, 2027, selected')).toBeOnTheScreen();
});

test('two presses move a booking', async () => {
  await openForm(buildBooking({ checkOut: '2027-07-10' }));

  await pressButton(/July 4, 2027/);
  await pressButton(/July 11, 2027/);

  expect(await saveForm()).toMatchObject({ checkIn: '2027-07-04', checkOut: '2027-07-11' });
});

test('one press shortens a booking in progress', async () => {
  await openForm(buildBooking({ checkIn: '2027-07-01', checkOut: '2027-07-10' }));

  await pressButton(/July 7, 2027/);

  expect(await saveForm()).toMatchObject({ checkIn: '2027-07-01', checkOut: '2027-07-07' });
});

test('a cleared note is sent as empty', async () => {
  await openForm(buildBooking({ note: 'Bringing the kayaks' }));

  await fillField('Note', '');

  expect(await saveForm()).toMatchObject({ note: '' });
});

test('a save sends the version that the edit started from, despite a live update', async () => {
  const { updateBooking } = await saveNoteAfterConcurrentEdit();

  expect(updateBooking.mock.lastCall?.[0].body.version).toBe(1);
});

test('a conflict describes the latest version', async () => {
  await saveNoteAfterConcurrentEdit();

  expect(screen.getByText('This stay is now Jul 3 – 9 at Lake House, 5 guests')).toBeOnTheScreen();
});

test('saving after a conflict keeps the edits of both people', async () => {
  await saveNoteAfterConcurrentEdit();

  const actual = await saveForm();

  expect(actual).toMatchObject({
    note: 'Bringing the kayaks',
    checkOut: '2027-07-09',
    guests: 5,
    version: 2,
  });
});

test('a member who opens the form of another member’s booking sees its details', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  mockBookings(buildOtherMemberBooking());

  await renderApp('/bookings/booking-2/edit');

  expect(await screen.findByText('Jonas Lindqvist')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
