import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { setPropertyVisible } from '@/stores/propertyFilter';
import { buildBooking, buildOtherMemberBooking } from '@/test/builders/booking';
import { buildGroup } from '@/test/builders/group';
import { buildMember } from '@/test/builders/member';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookings, suspendListBookings } from '@/test/mockBookings';
import { goOffline, goOnline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const overlap = { code: 'overlap', field: 'checkIn', message: 'These dates overlap Jonas’s stay.' };
const otherMember = buildMember({ userId: 'user-2', displayName: 'Jonas Lindqvist', roles: [] });

function mockCreateBooking() {
  return mockApi('createBooking', ({ body: { id, checkIn, checkOut } }) =>
    buildBooking({ id, checkIn, checkOut, guests: 1 }),
  );
}

async function selectDates() {
  await renderApp('/bookings/new?checkIn=2027-09-13');
  await pressButton('Friday, September 17, 2027');
}

async function failSaveOffline() {
  await goOffline();
  await pressButton('Save');
  await screen.findByText('Needs connection');
}

beforeEach(() => {
  mockApi('quoteBooking', {});
});

test('three presses book a stay, whose bar shows before the list is refetched', async () => {
  mockCreateBooking();
  await renderApp('/calendar');
  await screen.findByText('No stays yet — tap a day to book');
  suspendListBookings();

  await pressButton('Monday, July 12, 2027');
  await pressButton('Friday, July 16, 2027');
  await pressButton('Save');

  expect(await screen.findByLabelText('You, Lake House, Jul 12 – 16')).toBeOnTheScreen();
});

test('Save sends the dates, guest count and note', async () => {
  const createBooking = mockCreateBooking();
  await selectDates();

  await pressButton('Increase Guests');
  await fillField('Note', 'Bringing the kayaks');
  await pressButton('Save');

  expect(createBooking.mock.lastCall?.[0].body).toMatchObject({
    propertyId: 'property-1',
    checkIn: '2027-09-13',
    checkOut: '2027-09-17',
    guests: 2,
    note: 'Bringing the kayaks',
  });
});

test('Save opens the booking’s month and reveals its hidden property', async () => {
  mockCreateBooking();
  setPropertyVisible('property-1', false);
  await selectDates();

  await pressButton('Save');

  expect(await screen.findByText('Stays in September')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Lake House' })).toBeChecked();
});

test.each([
  { query: 'checkIn=2027-07-12', expected: 'Tap the day you leave' },
  { query: 'checkIn=2027-02-30&propertyId=unknown&month=x', expected: 'Tap the day you arrive' },
])('with $query, Save is disabled and the form says "$expected"', async ({ query, expected }) => {
  await renderApp(`/bookings/new?${query}`);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('another booking’s check-in day is struck out but selectable as the check-out', async () => {
  mockBookings(buildOtherMemberBooking());
  await renderApp('/bookings/new?checkIn=2027-07-03');
  const day = await screen.findByLabelText(
    'Wednesday, July 7, 2027, night taken by Jonas Lindqvist',
  );
  expect(within(day).getByText('7')).toHaveStyle({ textDecorationLine: 'line-through' });

  await userEvent.press(day);

  expect(screen.getByLabelText('Check-out: Wed, Jul 7')).toBeOnTheScreen();
});

test('a booking event requests the quote again', async () => {
  await selectDates();
  await screen.findByText('These dates are free');
  mockApi('quoteBooking', { violation: overlap });

  await emitRealtimeEvent('booking.created');

  expect(await screen.findByText(overlap.message)).toBeOnTheScreen();
});

test('new dates are not called free before their own quote arrives', async () => {
  await selectDates();
  await screen.findByText('These dates are free');
  mockApi('quoteBooking', () => new Promise(() => {}));

  await pressButton('Check-out: Fri, Sep 17');
  await pressButton('Monday, September 20, 2027');

  expect(await screen.findByText('Checking these dates…')).toBeOnTheScreen();
});

test('typing the note requests no quote', async () => {
  await selectDates();
  await screen.findByText('These dates are free');
  const quoteBooking = mockApi('quoteBooking', {});

  await fillField('Note', 'Bringing the kayaks');

  expect(quoteBooking).not.toHaveBeenCalled();
});

test('a refused save replaces the quote with its reason', async () => {
  mockApiError('createBooking', 422, overlap);
  await selectDates();
  await screen.findByText('These dates are free');

  await pressButton('Save');

  expect(await screen.findByText(overlap.message)).toBeOnTheScreen();
  expect(screen.queryByText('These dates are free')).not.toBeOnTheScreen();
});

test('a refusal disappears when the dates become free', async () => {
  mockApi('quoteBooking', { violation: overlap });
  mockApiError('createBooking', 422, overlap);
  await selectDates();
  await screen.findByText(overlap.message);
  await pressButton('Save');
  mockApi('quoteBooking', {});

  await emitRealtimeEvent('booking.cancelled');

  expect(await screen.findByText('These dates are free')).toBeOnTheScreen();
});

test('an offline save keeps the form', async () => {
  await selectDates();
  await fillField('Note', 'Bringing the kayaks');

  await failSaveOffline();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bringing the kayaks');
  expect(screen.getByLabelText('Check-out: Fri, Sep 17')).toBeOnTheScreen();
});

test('a retry sends the ID of the first attempt', async () => {
  const firstAttempt = mockApiError('createBooking', 503, { code: 'unavailable', message: 'Busy' });
  await selectDates();
  await pressButton('Save');
  await screen.findByText('Busy');
  const secondAttempt = mockCreateBooking();

  await pressButton('Save');

  expect(secondAttempt.mock.calls[0][0].body.id).toBe(firstAttempt.mock.calls[0][0].body.id);
});

test('an edit made after a lost response is applied to the booking that was created', async () => {
  mockCreateBooking();
  const updateBooking = mockApi('updateBooking', buildBooking());
  await selectDates();
  await failSaveOffline();
  await goOnline();

  await fillField('Note', 'Added later');
  await pressButton('Save');

  await waitFor(() => expect(updateBooking.mock.lastCall?.[0].body.note).toBe('Added later'));
});

test('an admin books for another member', async () => {
  mockApi('listMembers', { items: [buildMember(), otherMember] });
  const createBooking = mockCreateBooking();
  await selectDates();

  await pressButton(/^Booked for/);
  await pressControl('radio', 'Jonas Lindqvist');
  await pressButton('Save');

  expect(createBooking.mock.lastCall?.[0].body.userId).toBe(otherMember.userId);
});

test('a member cannot book for anyone else', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  mockApi('listMembers', { items: [buildMember(), otherMember] });

  await selectDates();

  expect(screen.queryByText('Booked for')).not.toBeOnTheScreen();
});

test('closing after selecting dates asks before discarding them', async () => {
  await renderApp('/calendar');
  await pressButton('Monday, July 12, 2027');
  await pressButton('Friday, July 16, 2027');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
