import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildBooking, buildOtherMemberBooking } from '@/test/builders/booking';
import { buildProperty } from '@/test/builders/property';
import { setDeviceTimeZone } from '@/test/deviceTimeZone';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { mockBookings, suspendListBookings } from '@/test/mockBookings';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

async function swipeToNextMonth() {
  const list = await screen.findByTestId('month-view.list');
  const { width, height } = Dimensions.get('window');
  const contentWidth = list.props.data.length * width;
  fireEvent(list, 'layout', { nativeEvent: { layout: { width, height } } });
  fireEvent(list, 'contentSizeChange', contentWidth, height);
  // The list ignores its first scroll event, which reports the initial position.
  for (const pageOffset of [0, 1]) {
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: (list.props.initialScrollIndex + pageOffset) * width, y: 0 },
        contentSize: { width: contentWidth, height },
        layoutMeasurement: { width, height },
      },
    });
  }
}

function findTitle(month: string) {
  return screen.findByRole('button', { name: `${month}, choose a month` });
}

test('a bar repeats its initials in each week and marks the user’s own booking', async () => {
  mockBookings(buildBooking());
  await renderApp('/calendar');

  const bars = await screen.findAllByRole('button', { name: 'You, Lake House, Jul 3 – 7' });

  expect(bars).toHaveLength(2);
  expect(bars[0]).toHaveTextContent('MB');
  expect(bars[1]).toHaveTextContent('MB · You');
});

test.each([
  { name: 'You, Lake House, Jul 4 – 7', expected: '/bookings/booking-1' },
  { name: 'Jonas Lindqvist, Lake House, Jul 7 – 9', expected: '/bookings/booking-2' },
])('on a turnover day, the bar "$name" opens its own booking', async ({ name, expected }) => {
  mockBookings(buildBooking({ checkIn: '2027-07-04' }), buildOtherMemberBooking());
  const app = await renderApp('/calendar');

  await pressButton(name);

  expect(app.getPathname()).toBe(expected);
});

test('the agenda lists only the bookings of the month on screen', async () => {
  mockBookings(
    buildBooking(),
    buildOtherMemberBooking({ checkIn: '2027-08-10', checkOut: '2027-08-12' }),
  );

  await renderApp('/calendar');

  expect(await screen.findByText('Jul 3 – 7 · 4 nights · Lake House')).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Lindqvist')).not.toBeOnTheScreen();
});

test.each(['2027-12', '2028-01'])('a booking over New Year is listed once in %s', async (month) => {
  mockBookings(buildBooking({ checkIn: '2027-12-28', checkOut: '2028-01-03' }));

  await renderApp(`/calendar?month=${month}`);

  expect(await screen.findByText('Dec 28 – Jan 3 · 6 nights · Lake House')).toBeOnTheScreen();
});

test('a swipe into the next year shows its bars without waiting for the server', async () => {
  mockBookings(buildBooking({ checkIn: '2028-01-10', checkOut: '2028-01-12' }));
  await renderApp('/calendar?month=2027-12');
  await screen.findByText('No stays yet — tap a day to book');
  suspendListBookings();

  await swipeToNextMonth();

  expect(
    await screen.findByRole('button', { name: 'You, Lake House, Jan 10 – 12' }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
});

test('on 31 January, a swipe leads to February', async () => {
  mockApi('listProperties', { items: [buildProperty({ currentDate: '2027-01-31' })] });
  await renderApp('/calendar');

  await swipeToNextMonth();

  expect(await findTitle('February 2027')).toBeOnTheScreen();
});

test('the title opens a picker that jumps to a month of another year', async () => {
  await renderApp('/calendar');

  await userEvent.press(await findTitle('July 2027'));
  await pressButton('Next year');
  await pressControl('radio', 'March 2028');

  expect(
    await screen.findByRole('button', { name: 'Wednesday, March 15, 2028' }),
  ).toBeOnTheScreen();
});

test('Today returns to the current month and then disappears', async () => {
  await renderApp('/calendar?month=2027-11');

  await pressButton('Today');

  expect(await findTitle('July 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Today' })).not.toBeOnTheScreen();
});

test('an invalid month parameter is ignored', async () => {
  await renderApp('/calendar?month=2027-13');

  expect(await findTitle('July 2027')).toBeOnTheScreen();
});

test('today is the property’s date, not the device’s', async () => {
  mockApi('listProperties', { items: [buildProperty({ currentDate: '2027-07-03' })] });

  await renderApp('/calendar');

  expect(await screen.findByLabelText('Today, Saturday, July 3, 2027')).toBeOnTheScreen();
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'pressing 1 August on a device in %s starts a booking on 1 August',
  async (timeZone) => {
    setDeviceTimeZone(timeZone);
    await renderApp('/calendar?month=2027-08');

    await pressButton('Sunday, August 1, 2027');

    expect(await screen.findByLabelText('Check-in: Sun, Aug 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunday, August 1, 2027, check-in')).toHaveTextContent('1');
  },
);

test('a double press on a day opens one form', async () => {
  const app = await renderApp('/calendar');
  const day = await screen.findByRole('button', { name: 'Monday, July 12, 2027' });

  fireEvent.press(day);
  fireEvent.press(day);
  await pressButton('Close');

  expect(app.getPathname()).toBe('/calendar');
});

test('another member’s new booking appears on its event', async () => {
  await renderApp('/calendar');
  await screen.findByText('No stays yet — tap a day to book');
  mockBookings(buildOtherMemberBooking());

  await emitRealtimeEvent('booking.created');

  expect(await screen.findByText('Jonas Lindqvist')).toBeOnTheScreen();
});

test('a screen reader reaches only the days of the month on screen', async () => {
  await renderApp('/calendar');

  await swipeToNextMonth();
  await screen.findByText('Stays in August');

  expect(screen.getAllByHintText('Books a stay from this day')).toHaveLength(31);
});

test('a screen reader reaches today once, although the previous month’s page repeats it', async () => {
  await renderApp('/calendar?month=2027-06');

  await swipeToNextMonth();
  await screen.findByText('Stays in July');

  expect(screen.getAllByLabelText(/^Today, /)).toHaveLength(1);
});
