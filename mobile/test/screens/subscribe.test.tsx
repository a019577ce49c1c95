import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { FEED_URL, mockCalendarFeed } from '@/test/mockCalendarFeed';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => mockCalendarFeed());

test('the calendar leads to the link, which can be copied', async () => {
  await renderApp('/calendar');

  await pressButton('Subscribe');
  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(FEED_URL);
});

test('a new link is made only after its consequence is confirmed', async () => {
  const regenerateFeed = mockApi('regenerateCalendarFeed', { url: FEED_URL });
  await renderApp('/subscribe');

  await pressButton('Get a new link');

  expect(await screen.findByText(/Your old link stops working/)).toBeOnTheScreen();
  expect(regenerateFeed).not.toHaveBeenCalled();
});

test('the new link replaces the old one', async () => {
  const newFeed = { url: 'https://kinstay.test/calendar-feeds/NEW/kinstay.ics' };
  await renderApp('/subscribe');
  await pressButton('Get a new link');
  mockApi('regenerateCalendarFeed', newFeed);
  mockApi('getCalendarFeed', newFeed);

  await pressButton('Replace link');
  await screen.findByText('Your new link is ready');
  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(newFeed.url);
});
