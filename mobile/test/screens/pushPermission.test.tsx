import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { endSession } from '@/stores/session';
import { reopenApp } from '@/test/appState';
import { buildNotificationSettings } from '@/test/builders/notificationSettings';
import { advanceTime } from '@/test/clock';
import { fakeNotifications } from '@/test/fakes/notifications';
import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp, restartApp } from '@/test/renderApp';

const PROMPT_TITLE = 'Don’t miss your turn';

function buildRegistration(token: string) {
  return { body: { token, platform: Platform.OS } };
}

beforeEach(() => {
  fakeNotifications.status = 'undetermined';
  mockApi('getNotificationSettings', buildNotificationSettings());
  mockApi('registerDevice', undefined);
});

test('Home explains push before the system asks', async () => {
  await renderApp('/');

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(fakeNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('allowing push registers the device', async () => {
  const registerDevice = mockApi('registerDevice', undefined);
  await renderApp('/');

  await pressButton('Notify me');

  await waitFor(() =>
    expect(registerDevice).toHaveBeenCalledWith(buildRegistration('device-token')),
  );
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test('after Not now, only the settings offer push', async () => {
  await renderApp('/');

  await pressButton('Not now');

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  await restartApp('/notifications');
  expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
});

test('Home does not offer push that the server cannot send', async () => {
  const getSettings = mockApi(
    'getNotificationSettings',
    buildNotificationSettings({ pushAvailable: false }),
  );

  await renderApp('/');

  await waitFor(() => expect(getSettings).toHaveBeenCalled());
  await advanceTime(0);
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test('refusing push disables only the push switches', async () => {
  fakeNotifications.dialogAnswer = 'denied';
  await renderApp('/notifications');

  await pressButton('Turn on');
  await reopenApp();

  expect(await screen.findByText('Push is off on this phone')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Reminders: Push' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Reminders: Email' })).toBeEnabled();
});

test('a denied permission links to the system settings', async () => {
  fakeNotifications.status = 'denied';
  await renderApp('/notifications');

  await pressButton('Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted in the system settings applies on return', async () => {
  fakeNotifications.status = 'denied';
  const registerDevice = mockApi('registerDevice', undefined);
  await renderApp('/notifications');
  await screen.findByText('Push is off on this phone');

  fakeNotifications.status = 'granted';
  await reopenApp();

  await waitFor(() => expect(registerDevice).toHaveBeenCalled());
  expect(screen.getByRole('switch', { name: 'Reminders: Push' })).toBeEnabled();
});

test('a changed token is registered', async () => {
  fakeNotifications.status = 'granted';
  const registerDevice = mockApi('registerDevice', undefined);
  await renderApp('/notifications');
  await waitFor(() => expect(registerDevice).toHaveBeenCalled());

  await act(async () => fakeNotifications.emitToken('new-token'));

  await waitFor(() => expect(registerDevice).toHaveBeenCalledWith(buildRegistration('new-token')));
});

test('the token is registered after a long server outage', async () => {
  fakeNotifications.status = 'granted';
  mockApiError('registerDevice', 503, { code: 'unavailable', message: 'Try again later.' });
  await renderApp('/notifications');
  await waitFor(() => expect(fakeNotifications.getDevicePushTokenAsync).toHaveBeenCalled());
  await advanceTime(120_000);

  const registerDevice = mockApi('registerDevice', undefined);
  await advanceTime(30_000);

  expect(registerDevice).toHaveBeenCalledWith(buildRegistration('device-token'));
});

test('sign-out revokes the token even after the permission was withdrawn', async () => {
  fakeNotifications.status = 'denied';
  await renderApp('/notifications');

  await act(async () => endSession());

  await waitFor(() => expect(fakeNotifications.unregisterForNotificationsAsync).toHaveBeenCalled());
});

test('sign-out revokes the token and clears delivered pushes', async () => {
  fakeNotifications.status = 'granted';
  await renderApp('/notifications');
  expect(fakeNotifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();

  await act(async () => endSession());

  await waitFor(() => expect(fakeNotifications.unregisterForNotificationsAsync).toHaveBeenCalled());
  expect(fakeNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
