import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildNotificationSettings } from '@/test/builders/notificationSettings';
import { buildProperty } from '@/test/builders/property';
import { fakeNotifications } from '@/test/fakes/notifications';
import { pressButton, setSwitch } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

/** The `checked` filter of a role query does not recognize Android's switch. */
async function findSwitch(name: string, expectedValue: boolean) {
  const element = await screen.findByRole('switch', { name });
  await waitFor(() =>
    expect(element).toHaveProp(Platform.OS === 'android' ? 'on' : 'value', expectedValue),
  );
  return element;
}

beforeEach(() => {
  fakeNotifications.status = 'granted';
  mockApi('getNotificationSettings', buildNotificationSettings());
  mockApi('registerDevice', undefined);
});

test('More leads to the stored preferences', async () => {
  await renderApp('/more');

  await pressButton(/Notifications/);

  expect(await findSwitch('Board posts: Push', true)).toBeOnTheScreen();
  expect(await findSwitch('Board posts: Email', false)).toBeOnTheScreen();
});

test('a switch saves its channel and keeps the other one', async () => {
  const setPreference = mockApi('setNotificationPreference', undefined);
  await renderApp('/notifications');

  await setSwitch('Reminders: Email', false);

  const expected = { path: { event: 'dayBefore' }, body: { email: false, push: true } };
  await waitFor(() => expect(setPreference).toHaveBeenCalledWith(expected));
});

test('a second switch keeps the change that is still being saved', async () => {
  let finishSave = () => {};
  const firstSave = new Promise<void>((resolve) => (finishSave = resolve));
  const setPreference = mockApi('setNotificationPreference', () => firstSave);
  await renderApp('/notifications');
  await setSwitch('Reminders: Email', false);
  await findSwitch('Reminders: Email', false);

  await setSwitch('Reminders: Push', false);
  finishSave();

  const expected = { path: { event: 'dayBefore' }, body: { email: false, push: false } };
  await waitFor(() => expect(setPreference).toHaveBeenLastCalledWith(expected));
});

test('a failed save says why and restores the switch', async () => {
  await renderApp('/notifications');
  await findSwitch('Reminders: Email', true);
  await goOffline();

  await setSwitch('Reminders: Email', false);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(await findSwitch('Reminders: Email', true)).toBeOnTheScreen();
});

test('a property can be unfollowed', async () => {
  const setFollowed = mockApi('setPropertyFollowed', undefined);
  await renderApp('/notifications');

  await setSwitch('Follow Lake House', false);

  const expected = { path: { propertyId: buildProperty().id }, body: { followed: false } };
  await waitFor(() => expect(setFollowed).toHaveBeenCalledWith(expected));
});

test('an archived property is not offered', async () => {
  const archivedProperty = buildProperty({ id: 'property-2', name: 'Old Farm', archived: true });
  mockApi('listProperties', { items: [buildProperty(), archivedProperty] });

  await renderApp('/notifications');

  await findSwitch('Follow Lake House', true);
  expect(screen.queryByText('Old Farm')).not.toBeOnTheScreen();
});

test('a server without push disables only the push switches and says why', async () => {
  mockApi('getNotificationSettings', buildNotificationSettings({ pushAvailable: false }));

  await renderApp('/notifications');

  expect(await screen.findByText('Push isn’t set up')).toBeOnTheScreen();
  expect(await findSwitch('Reminders: Push', false)).toBeDisabled();
  expect(await findSwitch('Reminders: Email', true)).toBeEnabled();
});
