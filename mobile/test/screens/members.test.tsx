import { screen, waitFor } from '@testing-library/react-native';

import { buildGroup } from '@/test/builders/group';
import { buildMember } from '@/test/builders/member';
import { pressButton, setSwitch } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const otherMember = buildMember({
  userId: 'user-2',
  displayName: 'Per Lindqvist',
  email: 'per@example.com',
  roles: ['financialAdmin'],
});
const otherMemberPath = { groupId: 'group-1', userId: 'user-2' };

beforeEach(() => {
  mockApi('listMembers', { items: [buildMember(), otherMember] });
});

test('the list shows members with their roles and marks the current user', async () => {
  await renderApp('/members');

  expect(await screen.findByText('Maja Berg (you)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Per Lindqvist/ })).toHaveTextContent(
    /Financial admin/,
  );
});

test.each(['/members', '/members/user-2'])(
  '%s shows a plain member no admin action',
  async (url) => {
    mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
    await renderApp(url);

    await screen.findByText('Per Lindqvist');

    expect(screen.queryByText(/Invit|Share a link|Change roles|Remove/)).not.toBeOnTheScreen();
  },
);

test('selecting a property grants the property admin role', async () => {
  const setMemberRoles = mockApi('setMemberRoles', undefined);
  await renderApp('/members/user-2');
  await pressButton('Change roles');

  await setSwitch('Property admin of Lake House', true);
  await pressButton('Save');

  await screen.findByText('Roles saved');
  expect(setMemberRoles).toHaveBeenCalledWith({
    path: otherMemberPath,
    body: { roles: ['financialAdmin', 'propertyAdmin'], propertyAdminOf: ['property-1'] },
  });
});

test('deselecting the last property revokes the property admin role', async () => {
  mockApi('listMembers', {
    items: [{ ...otherMember, roles: ['propertyAdmin'], propertyAdminOf: ['property-1'] }],
  });
  const setMemberRoles = mockApi('setMemberRoles', undefined);
  await renderApp('/members/user-2');
  await pressButton('Change roles');

  await setSwitch('Property admin of Lake House', false);
  await pressButton('Save');

  await screen.findByText('Roles saved');
  expect(setMemberRoles).toHaveBeenCalledWith({
    path: otherMemberPath,
    body: { roles: [], propertyAdminOf: [] },
  });
});

test('demoting the last admin shows the refusal in the sheet', async () => {
  const message = 'Make someone else an admin first.';
  mockApiError('setMemberRoles', 422, { code: 'last_admin', message });
  await renderApp('/members/user-1');
  await pressButton('Change roles');

  await setSwitch('Admin', false);
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('removing a member confirms the booking count, then returns to the list', async () => {
  mockApi('previewMemberRemoval', { cancelledBookingCount: 2 });
  const removeMember = mockApi('removeMember', { cancelledBookingCount: 2 });
  const app = await renderApp('/members');
  await pressButton(/Per Lindqvist/);
  await pressButton('Remove from family');
  await screen.findByText(/2 upcoming stays will be cancelled/);
  mockApi('listMembers', { items: [buildMember()] });

  await pressButton('Remove');

  await waitFor(() => expect(app.getPathname()).toBe('/members'));
  expect(removeMember).toHaveBeenCalledWith({ path: otherMemberPath });
});

test('a link to a removed member says that they left', async () => {
  await renderApp('/members/user-9');

  expect(await screen.findByText('This person is no longer in the family')).toBeOnTheScreen();
});
