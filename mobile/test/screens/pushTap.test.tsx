import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectGroup } from '@/stores/session';
import { buildBooking } from '@/test/builders/booking';
import { buildTwoGroups } from '@/test/builders/group';
import { fakeNotifications } from '@/test/fakes/notifications';
import { findGroupSwitcher, pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { renderApp, restartApp } from '@/test/renderApp';

const NOTE = 'Bringing the kayaks';
const BOOKING_PATH = '/bookings/booking-1?groupId=group-2';

async function expectBookingInSecondGroup() {
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  await pressButton('Back');
  expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
}

beforeEach(() => {
  mockApi('listGroups', { items: buildTwoGroups() });
  mockApi('getBooking', buildBooking({ note: NOTE }));
});

test('a tap while the app is running opens the booking in its group', async () => {
  selectGroup('group-1');
  await renderApp('/');
  await findGroupSwitcher('Lindqvist family');

  await act(async () => fakeNotifications.tapPush(BOOKING_PATH));

  await expectBookingInSecondGroup();
});

test('a tap that starts the app opens the booking in its group', async () => {
  selectGroup('group-1');
  fakeNotifications.tapPush(BOOKING_PATH);

  await renderApp('/');

  await expectBookingInSecondGroup();
});

test('a tap that starts the app without a selected group skips the picker', async () => {
  fakeNotifications.tapPush(BOOKING_PATH);

  await renderApp('/');

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('a tap about freed dates opens that month in its group', async () => {
  selectGroup('group-1');
  await renderApp('/');
  await findGroupSwitcher('Lindqvist family');

  await act(async () => fakeNotifications.tapPush('/calendar?month=2027-09&groupId=group-2'));

  expect(await screen.findByText('September 2027')).toBeOnTheScreen();
  expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
});

test('a tap opens its screen only once', async () => {
  fakeNotifications.tapPush(BOOKING_PATH);
  await renderApp('/');
  await screen.findByText(NOTE);

  const app = await restartApp('/');

  await findGroupSwitcher('Okafor family');
  expect(app.getPathname()).toBe('/');
});

test('a path that is not an app route is ignored', async () => {
  selectGroup('group-1');
  fakeNotifications.tapPush('not a route');

  const app = await renderApp('/');

  await findGroupSwitcher('Lindqvist family');
  expect(app.getPathname()).toBe('/');
});

async function tapPushOverEditedSheet() {
  selectGroup('group-1');
  await renderApp('/members');
  await pressButton('Invite by email');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'per@example.com');
  await act(async () => fakeNotifications.tapPush('/bookings/booking-1?groupId=group-1'));
  await screen.findByText(NOTE);
}

test('a sheet under the opened screen does not block its dialogs', async () => {
  await tapPushOverEditedSheet();

  await pressButton('Cancel stay');

  expect(await screen.findByText('Cancel your stay?')).toBeOnTheScreen();
});

test('a sheet under the opened screen returns with its text', async () => {
  await tapPushOverEditedSheet();

  await pressButton('Back');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('per@example.com');
});
