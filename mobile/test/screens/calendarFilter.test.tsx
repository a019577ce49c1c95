import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildBooking, buildOtherMemberBooking } from '@/test/builders/booking';
import { buildProperty } from '@/test/builders/property';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { mockBookings } from '@/test/mockBookings';
import { renderApp } from '@/test/renderApp';

const skiCabin = buildProperty({ id: 'property-2', name: 'Ski Cabin' });

beforeEach(() => {
  mockApi('listProperties', { items: [buildProperty(), skiCabin] });
  mockBookings(buildBooking(), buildOtherMemberBooking({ propertyId: skiCabin.id }));
});

test('turning a chip off hides the bookings of that property only', async () => {
  await renderApp('/calendar');
  await screen.findByText('Jonas Lindqvist');

  await pressControl('checkbox', 'Ski Cabin');

  expect(screen.queryByRole('button', { name: /Jonas Lindqvist/ })).not.toBeOnTheScreen();
  expect(screen.getByText('You')).toBeOnTheScreen();
});

test('the filter is stored on the device', async () => {
  await renderApp('/calendar');

  await pressControl('checkbox', 'Ski Cabin');

  expect(await AsyncStorage.getItem('kinstay.propertyFilter')).toContain(skiCabin.id);
});

test('with every chip off, the agenda says to choose a property', async () => {
  await renderApp('/calendar');

  await pressControl('checkbox', 'Lake House');
  await pressControl('checkbox', 'Ski Cabin');

  expect(screen.getByText('Choose a property above to see its stays')).toBeOnTheScreen();
});

test('pressing a day preselects a property that is free that night', async () => {
  await renderApp('/calendar');
  await screen.findByText('Jonas Lindqvist');

  await pressButton('Monday, July 5, 2027');

  expect(await screen.findByRole('radio', { name: 'Ski Cabin' })).toBeChecked();
});

test.each([
  { month: '2027-01', expected: 2 },
  { month: '2028-01', expected: 1 },
])(
  'with an archived property booked in 2027, $month has $expected chips',
  async ({ month, expected }) => {
    mockApi('listProperties', { items: [buildProperty(), { ...skiCabin, archived: true }] });

    await renderApp(`/calendar?month=${month}`);
    await screen.findByText('No stays yet — tap a day to book');

    expect(screen.getAllByRole('checkbox')).toHaveLength(expected);
  },
);
