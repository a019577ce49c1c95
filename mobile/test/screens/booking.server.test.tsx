import { screen } from '@testing-library/react-native';

import { toFormValues } from '@/components/booking/bookingFormValues';
import * as api from '@/services/api/generated';
import { fillField, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { addMember, createBooking, createGroupWithProperty } from '@/test/server/builders';
import { signUp } from '@/test/server/signUp';

const ADMIN_DATES = { checkIn: '2027-07-03', checkOut: '2027-07-07' };
const BOOKING_HINT = 'No stays yet — tap a day to book';
const OVERLAP_MESSAGE = /overlap Maja Berg’s stay/;

async function signUpAndAddProperty() {
  const app = await renderApp('/', { session: null });
  await signUp('Maja Berg');
  await pressButton('Create a family');
  await fillField('Family name', 'Berg family');
  await pressButton('Create family');
  await pressButton('Add property');
  await fillField('Name', 'Lake House');
  await pressButton('Save');
  await screen.findByText('Stays in July');
  return app;
}

async function selectDatesBesideAdminBooking(checkInDay: number, checkOutDay: number) {
  const fixture = await createGroupWithProperty();
  await createBooking(fixture, fixture.admin, ADMIN_DATES);
  await renderApp('/calendar', { session: await addMember(fixture, 'Per Lindqvist') });
  await pressButton(new RegExp(`July ${checkInDay}, 2027`));
  await pressButton(new RegExp(`July ${checkOutDay}, 2027`));
}

test('a new account that adds a group and a property gets an empty calendar with the hint', async () => {
  const app = await signUpAndAddProperty();

  expect(await screen.findByText(BOOKING_HINT)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/calendar');
});

test('a new user goes from sign-in to a saved booking', async () => {
  await signUpAndAddProperty();

  await pressButton('Monday, July 12, 2027');
  await pressButton('Friday, July 16, 2027');
  await screen.findByText('These dates are free');
  await pressButton('Save');

  expect(await screen.findByLabelText('You, Lake House, Jul 12 – 16')).toBeOnTheScreen();
});

test('one member’s booking appears on another member’s open calendar', async () => {
  const fixture = await createGroupWithProperty();
  await renderApp('/calendar', { session: await addMember(fixture, 'Per Lindqvist') });
  await screen.findByText(BOOKING_HINT);

  await createBooking(fixture, fixture.admin, ADMIN_DATES);

  expect(await screen.findAllByLabelText('Maja Berg, Lake House, Jul 3 – 7')).toHaveLength(2);
});

test('a booking that starts on another’s check-out day is saved', async () => {
  await selectDatesBesideAdminBooking(7, 9);

  await pressButton('Save');

  expect(await screen.findByLabelText('You, Lake House, Jul 7 – 9')).toBeOnTheScreen();
});

test('an overlapping booking is refused with the name of who has the dates', async () => {
  await selectDatesBesideAdminBooking(6, 8);
  await screen.findByText(OVERLAP_MESSAGE);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Save', busy: false })).toBeOnTheScreen();
  expect(screen.getByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
});

test('an edit of a stale copy is explained, and a second save keeps both changes', async () => {
  const fixture = await createGroupWithProperty();
  const booking = await createBooking(fixture, fixture.admin, ADMIN_DATES);
  const request = { auth: fixture.admin.token, path: { bookingId: booking.id } };
  await renderApp(`/bookings/${booking.id}/edit`, { session: fixture.admin });
  await fillField('Note', 'Bringing the kayaks');
  await api.updateBooking({
    ...request,
    body: { ...toFormValues(booking), guests: 5, version: booking.version },
  });

  await pressButton('Save');
  await screen.findByText('Someone changed this stay while you were editing it.');
  await pressButton('Save');
  await screen.findByText('Stays in July');

  const { data: actual } = await api.getBooking(request);
  expect(actual).toMatchObject({ note: 'Bringing the kayaks', guests: 5 });
});
