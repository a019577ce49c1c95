import { screen, waitFor } from '@testing-library/react-native';

import { buildGroup } from '@/test/builders/group';
import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline, goOnline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp, restartApp, TEST_SESSION } from '@/test/renderApp';
import { readStoredCache } from '@/test/storedCache';

const serverError = { code: 'internal', message: 'Something went wrong.' };

async function loadProperties() {
  await renderApp('/properties');
  await screen.findByText('Lake House');
  expect(await readStoredCache()).toContain('Lake House');
}

test('a cold start without a connection shows data stored months earlier', async () => {
  await loadProperties();
  await goOffline();
  jest.setSystemTime(new Date('2028-05-01T12:00:00Z'));

  await restartApp('/properties');

  expect(await screen.findByText('Lake House')).toBeOnTheScreen();
});

test('a first start without a connection says so, and loads once back online', async () => {
  await goOffline();
  await renderApp('/properties');
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();

  await goOnline();

  expect(await screen.findByText('Lake House')).toBeOnTheScreen();
});

test('a failed refetch keeps the stored data and does not store the token', async () => {
  await loadProperties();
  const listProperties = mockApiError('listProperties', 500, serverError);

  await emitRealtimeEvent('property.updated');
  await waitFor(() => expect(listProperties).toHaveBeenCalled());

  const actual = await readStoredCache();
  expect(actual).toContain('Lake House');
  expect(actual).not.toContain(TEST_SESSION.token);
});

test('data is erased when its refetch answers 404', async () => {
  await loadProperties();
  mockApiError('listProperties', 404, { code: 'not_found', message: 'This is no longer here.' });

  await emitRealtimeEvent('property.updated');

  expect(await screen.findByText('This is no longer here.')).toBeOnTheScreen();
  expect(await readStoredCache()).not.toContain('Lake House');
});

test('a query that does not opt in is not stored', async () => {
  await renderApp('/groups');
  await screen.findByText('Lindqvist family');

  const actual = await readStoredCache();
  expect(actual).toContain('listGroups');
  expect(actual).not.toContain('listReceivedInvites');
});

test('signing out erases the stored data', async () => {
  await loadProperties();
  await restartApp('/groups');
  mockApi('signOut', undefined);

  await pressButton('Sign out');
  await screen.findByLabelText('Email');

  expect(await readStoredCache()).toBe('');
});

test('one account cannot read the stored data of another', async () => {
  await loadProperties();
  await goOffline();
  screen.unmount();

  await renderApp('/properties', { session: { token: 'other-token', userId: 'user-2' } });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(await readStoredCache()).not.toContain('Lake House');
});

test('the data of a group is erased when the user is removed from it', async () => {
  await loadProperties();
  mockApi('listGroups', { items: [] });

  await emitRealtimeEvent('member.updated');

  expect(await screen.findByText('You’re not in a family yet')).toBeOnTheScreen();
  expect(await readStoredCache()).not.toContain('Lake House');
});

test('a removed member is told why the group is gone', async () => {
  await loadProperties();
  mockApi('listGroups', { items: [] });

  await emitRealtimeEvent('member.updated');

  expect(await screen.findByText('You’re no longer in Lindqvist family')).toBeOnTheScreen();
});

test('removal from one group keeps the data of another', async () => {
  mockApi('listGroups', { items: [buildGroup(), buildGroup({ id: 'group-2' })] });
  await renderApp('/properties?groupId=group-1');
  await screen.findByText('Lake House');
  mockApi('listGroups', { items: [buildGroup()] });
  mockApiError('listProperties', 500, serverError);

  await emitRealtimeEvent('member.updated', { groupId: 'group-2' });

  const actual = await readStoredCache();
  expect(actual).not.toContain('group-2');
  expect(actual).toContain('Lake House');
});
