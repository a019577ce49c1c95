import { screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';

import { buildNotificationSettings } from '@/test/builders/notificationSettings';
import { fakeCalendarModule } from '@/test/fakes/calendar';
import { fakeNotifications } from '@/test/fakes/notifications';
import { mockApi } from '@/test/mockApi';
import { mockCalendarFeed } from '@/test/mockCalendarFeed';
import { renderApp } from '@/test/renderApp';

jest.mocked(isRunningInExpoGo).mockReturnValue(true);

test('push needs the installed app, and no token call is made', async () => {
  fakeNotifications.status = 'granted';
  mockApi('getNotificationSettings', buildNotificationSettings());

  await renderApp('/notifications');

  expect(await screen.findByText('Needs the installed app')).toBeOnTheScreen();
  expect(fakeNotifications.addPushTokenListener).not.toHaveBeenCalled();
  expect(fakeNotifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the phone calendar needs the installed app, and no calendar call is made', async () => {
  mockCalendarFeed();

  await renderApp('/subscribe');

  expect(await screen.findByText('Needs the installed app')).toBeOnTheScreen();
  expect(fakeCalendarModule.getCalendarPermissions).not.toHaveBeenCalled();
});
