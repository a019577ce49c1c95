import { screen } from '@testing-library/react-native';

import { buildGroup } from '@/test/builders/group';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

test('an admin renames the group', async () => {
  const renamedGroup = buildGroup({ name: 'Sjøhytta <b>' });
  const updateGroup = mockApi('updateGroup', renamedGroup);
  await renderApp('/family');
  await pressButton('Rename');
  mockApi('listGroups', { items: [renamedGroup] });

  await fillField('Family name', 'Sjøhytta <b>');
  await pressButton('Save');

  expect(await screen.findByText('Sjøhytta <b>')).toBeOnTheScreen();
  expect(updateGroup).toHaveBeenCalledWith({
    path: { groupId: 'group-1' },
    body: { name: 'Sjøhytta <b>' },
  });
});

test('a member who is not an admin cannot rename the group', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  await renderApp('/family');

  await screen.findByText('Lindqvist family');

  expect(screen.queryByText('Rename')).not.toBeOnTheScreen();
});

test.each([
  [0, /^No stays will be cancelled/],
  [1, /^1 upcoming stay will be cancelled/],
  [3, /^3 upcoming stays will be cancelled/],
])('the confirmation for leaving counts %i bookings', async (cancelledBookingCount, expected) => {
  mockApi('previewMemberRemoval', { cancelledBookingCount });
  await renderApp('/family');

  await pressButton('Leave family');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('leaving the only group opens the group picker', async () => {
  mockApi('previewMemberRemoval', { cancelledBookingCount: 0 });
  const removeMember = mockApi('removeMember', { cancelledBookingCount: 0 });
  await renderApp('/family');
  await pressButton('Leave family');
  mockApi('listGroups', { items: [] });

  await pressButton('Leave');

  expect(await screen.findByText('You’re not in a family yet')).toBeOnTheScreen();
  expect(removeMember).toHaveBeenCalledWith({ path: { groupId: 'group-1', userId: 'user-1' } });
});

test('the last admin is told why they cannot leave, and gets no confirmation', async () => {
  const message = 'Make someone else an admin first.';
  mockApiError('previewMemberRemoval', 422, { code: 'last_admin', message });
  await renderApp('/family');

  await pressButton('Leave family');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Leave' })).not.toBeOnTheScreen();
});
