import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectGroup } from '@/stores/session';
import { buildGroup, buildTwoGroups } from '@/test/builders/group';
import { buildInvitePreview } from '@/test/builders/invitePreview';
import { buildMember } from '@/test/builders/member';
import { fillField, findGroupSwitcher, pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

describe('without a group', () => {
  beforeEach(() => {
    mockApi('listGroups', { items: [] });
  });

  test('creating a group opens it', async () => {
    const group = buildGroup({ name: 'Berg family' });
    const createGroup = mockApi('createGroup', group);
    await renderApp('/');

    await pressButton('Create a family');
    await fillField('Family name', 'Berg family');
    mockApi('listGroups', { items: [group] });
    await pressButton('Create family');

    expect(await findGroupSwitcher('Berg family')).toBeOnTheScreen();
    expect(createGroup).toHaveBeenCalledWith({ body: { name: 'Berg family' } });
  });

  test('a pasted message opens the invite that it links to', async () => {
    const previewInvite = mockApi('previewInvite', buildInvitePreview());
    await renderApp('/');

    await pressButton('Paste an invite link');
    await fillField('Invite link', 'Join us: https://kinstay.test/app/invite/ABC123. Love, Ada');
    await pressButton('Open invite');

    expect(await screen.findByText('Join Okafor family')).toBeOnTheScreen();
    expect(previewInvite).toHaveBeenCalledWith({ path: { token: 'ABC123' } });
  });

  test('pasted text without an invite link is explained', async () => {
    await renderApp('/');

    await pressButton('Paste an invite link');
    await fillField('Invite link', 'Okafor family');
    await pressButton('Open invite');

    expect(await screen.findByText(/That isn’t a Kinstay invite link/)).toBeOnTheScreen();
  });

  test('an invite to the user’s address is accepted with one press', async () => {
    mockApi('listReceivedInvites', { items: [buildInvitePreview()] });
    mockApi('acceptInvite', { groupId: 'group-2' });
    await renderApp('/');
    await screen.findByText('Ada Okafor invited you');

    mockApi('listGroups', { items: buildTwoGroups() });
    mockApi('listReceivedInvites', { items: [] });
    await pressButton('Join Okafor family');

    expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
  });
});

describe('with two groups', () => {
  beforeEach(() => {
    mockApi('listGroups', { items: buildTwoGroups() });
  });

  test('the user is asked to choose one', async () => {
    await renderApp('/');

    await pressButton(/Okafor family/);

    expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
  });

  test('the last choice opens without asking', async () => {
    selectGroup('group-2');

    await renderApp('/');

    expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
  });

  test('choosing another group leaves no screen of the first to go back to', async () => {
    await renderApp('/more?groupId=group-1');
    await pressButton(/Members/);
    await act(async () => router.push('/groups'));

    await pressButton(/Okafor family/);

    expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('a link opened in the running app shows its screen in its group', async () => {
    mockApi('listMembers', ({ path }) => ({
      items: [buildMember({ userId: 'user-2', displayName: `Member of ${path.groupId}` })],
    }));
    await renderApp('/?groupId=group-1');
    await findGroupSwitcher('Lindqvist family');

    await act(async () => router.push('/members?groupId=group-2'));

    expect(await screen.findByText('Member of group-2')).toBeOnTheScreen();
  });

  test('the group that a link selected can be changed', async () => {
    await renderApp('/more?groupId=group-2');
    await findGroupSwitcher('Okafor family');

    await act(async () => selectGroup('group-1'));

    expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
    expect(screen.getByText('Your account')).toBeOnTheScreen();
  });
});
