import { screen } from '@testing-library/react-native';

import { buildBooking, buildOtherMemberBooking } from '@/test/builders/booking';
import { buildGroup } from '@/test/builders/group';
import { advanceTime } from '@/test/clock';
import { setDeviceTimeZone } from '@/test/deviceTimeZone';
import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookings, suspendListBookings } from '@/test/mockBookings';
import { goOffline } from '@/test/network';
import { renderApp, restartApp } from '@/test/renderApp';
import { readStoredCache } from '@/test/storedCache';

async function cacheCalendarAndGoOffline() {
  mockBookings(buildOtherMemberBooking({ note: 'Bringing the kayaks' }));
  await renderApp('/calendar');
  await screen.findByText('Jonas Lindqvist');
  await goOffline();
}

test('an admin without properties is led to add the first one', async () => {
  mockApi('listProperties', { items: [] });
  const app = await renderApp('/calendar');
  await screen.findByText('Add your first property');

  await pressButton('Add property');

  expect(app.getPathname()).toBe('/properties/new');
});

test('a member without properties is told to ask an admin', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  mockApi('listProperties', { items: [] });

  await renderApp('/calendar');

  expect(await screen.findByText(/Ask an admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add property' })).not.toBeOnTheScreen();
});

test('a month that is still loading is not reported as empty', async () => {
  suspendListBookings();

  await renderApp('/calendar');
  await screen.findByText('Stays in July');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(/No stays yet/)).not.toBeOnTheScreen();
});

test('Retry loads the bookings after a failure', async () => {
  mockApiError('listBookings', 500, { code: 'internal', message: 'Something went wrong.' });
  await renderApp('/calendar');
  await screen.findByText('Something went wrong.');
  mockBookings(buildOtherMemberBooking());

  await pressButton('Retry');

  expect(await screen.findByText('Jonas Lindqvist')).toBeOnTheScreen();
});

test('the calendar opens after an offline cold start', async () => {
  await cacheCalendarAndGoOffline();

  await restartApp('/calendar');

  expect(await screen.findByLabelText('Jonas Lindqvist, Lake House, Jul 7 – 9')).toBeOnTheScreen();
});

test('a booking that was never opened has details after an offline cold start', async () => {
  await cacheCalendarAndGoOffline();

  await restartApp('/bookings/booking-2');

  expect(await screen.findByText('Bringing the kayaks')).toBeOnTheScreen();
});

test('today advances while the device is offline', async () => {
  await cacheCalendarAndGoOffline();
  jest.setSystemTime(new Date('2027-07-05T08:00:00Z'));

  await restartApp('/calendar');

  expect(await screen.findByLabelText('Today, Monday, July 5, 2027')).toBeOnTheScreen();
});

test.each([
  { startTime: '2027-07-02T23:59:30Z', expected: 'Friday, July 2', midnight: 'the device' },
  { startTime: '2027-07-03T03:59:30Z', expected: 'Saturday, July 3', midnight: 'the property' },
])('after midnight at $midnight, today is $expected', async ({ startTime, expected }) => {
  setDeviceTimeZone('UTC');
  jest.setSystemTime(new Date(startTime));
  await cacheCalendarAndGoOffline();

  await advanceTime(60_000);

  expect(screen.getByLabelText(`Today, ${expected}, 2027`)).toBeOnTheScreen();
});

test('a year that is not cached needs a connection', async () => {
  await cacheCalendarAndGoOffline();

  await restartApp('/calendar?month=2031-07');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('bookings are stored on the device from last year onward', async () => {
  mockBookings(
    buildBooking({ checkIn: '2025-07-03', checkOut: '2025-07-07' }),
    buildOtherMemberBooking({ checkIn: '2026-07-03', checkOut: '2026-07-07' }),
  );
  await renderApp('/calendar?month=2025-07');
  await screen.findByText('You');

  const actual = await readStoredCache();

  expect(actual).toContain('2026-07-03');
  expect(actual).not.toContain('2025-07-03');
});
