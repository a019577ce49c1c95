import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildBooking } from '@/test/builders/booking';
import { pressButton, pressControl } from '@/test/interactions';
import { mockBookings } from '@/test/mockBookings';
import { renderApp } from '@/test/renderApp';

async function openYearView() {
  mockBookings(buildBooking({ checkIn: '2027-12-28', checkOut: '2028-01-03' }));
  await renderApp('/calendar');
  await pressControl('tab', 'Year');
  await screen.findByLabelText('January 2027, 0 stays');
}

test('the year shows twelve months with their booking counts', async () => {
  await openYearView();

  expect(screen.getAllByLabelText(/2027, \d stays?$/)).toHaveLength(12);
  expect(screen.getByLabelText('December 2027, 1 stay')).toBeOnTheScreen();
});

test('pressing a month opens it', async () => {
  await openYearView();

  await pressButton('December 2027, 1 stay');

  expect(await screen.findByText('Stays in December')).toBeOnTheScreen();
});

test('a booking over New Year is also in the year selected with the picker', async () => {
  await openYearView();

  await pressButton('2027, choose a year');
  await pressControl('radio', '2028');

  expect(await screen.findByLabelText('January 2028, 1 stay')).toBeOnTheScreen();
});

test.each([
  { translationX: -80, expected: '2028' },
  { translationX: 80, expected: '2026' },
])('a swipe by $translationX points shows $expected', async ({ translationX, expected }) => {
  await openYearView();

  act(() => fireGestureHandler(getByGestureTestId('year-swipe'), [{ translationX }]));

  expect(await screen.findByLabelText(`${expected}, choose a year`)).toBeOnTheScreen();
});
