import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { pressButton } from '@/test/interactions';
import { FEED_URL, mockCalendarFeed } from '@/test/mockCalendarFeed';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => mockCalendarFeed());

test('adding the calendar copies the link and opens the system calendar', async () => {
  await renderApp('/subscribe');

  await pressButton('Add to my calendar');

  const expectedUrl = 'webcal://kinstay.test/calendar-feeds/SECRET/kinstay.ics';
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl));
  expect(setStringAsync).toHaveBeenCalledWith(FEED_URL);
});

test('a phone without a calendar app is told so', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for webcal:'));
  await renderApp('/subscribe');

  await pressButton('Add to my calendar');

  expect(await screen.findByText('No calendar app opened')).toBeOnTheScreen();
});
