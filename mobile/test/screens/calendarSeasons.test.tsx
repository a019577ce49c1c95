import { screen } from '@testing-library/react-native';

import { buildBooking, buildOtherMemberBooking } from '@/test/builders/booking';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { mockBookingRule } from '@/test/mockBookingRule';
import { mockBookings } from '@/test/mockBookings';
import { renderApp } from '@/test/renderApp';

const usage = { ruleId: 'rule-1', name: 'Summer', nightCount: 8, maxNightsPerPerson: 14 };

async function selectDates() {
  const app = await renderApp('/bookings/new?checkIn=2027-07-12');
  await pressButton('Friday, July 16, 2027');
  return app;
}

beforeEach(() => {
  mockBookingRule({ name: 'Regatta', seasonStart: '2027-07-11', seasonEnd: '2027-07-17' });
});

test('a season from Sunday to Saturday marks one whole week', async () => {
  await renderApp('/calendar');

  expect(await screen.findByTestId('season-mark')).toHaveStyle({ left: '0%', width: '100%' });
});

test('the row under the month opens the season', async () => {
  const app = await renderApp('/calendar');

  await pressButton('Regatta · Lake House, Your turn is open');

  expect(app.getPathname()).toBe('/seasons/rule-1');
});

test('a month outside the season has no row for it', async () => {
  await renderApp('/calendar?month=2027-09');

  await screen.findByText('No stays yet — tap a day to book');

  expect(screen.queryByText(/Regatta/)).toBeNull();
});

test('the year view leads to each member’s nights within that year', async () => {
  mockBookings(
    buildBooking({ checkIn: '2027-12-28', checkOut: '2028-01-03' }),
    buildOtherMemberBooking({ userDisplayName: 'Per Lindqvist' }),
  );
  await renderApp('/calendar');
  await pressControl('tab', 'Year');

  await pressButton('Your nights in 2027, 4 of 6 booked');

  expect(await screen.findByLabelText('You: 4 nights')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per: 2 nights')).toBeOnTheScreen();
});

test('the booking form says how many nights are left', async () => {
  mockApi('quoteBooking', { seasons: [usage] });

  await selectDates();

  const expected = 'You will have used 8 of 14 nights in Summer, with 6 left.';
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a refusal in the booking form links to the season', async () => {
  const violation = { code: 'window_not_open', message: 'Your turn opens on Jul 5, 2027.' };
  mockApi('quoteBooking', { violation, seasons: [usage] });
  const app = await selectDates();
  await screen.findByText(violation.message);

  await pressButton('Rules');

  expect(app.getPathname()).toBe('/seasons/rule-1');
});
