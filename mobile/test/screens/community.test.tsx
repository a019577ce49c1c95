import { screen, waitFor } from '@testing-library/react-native';

import { buildCommunity } from '@/test/builders/content';
import { buildGroup } from '@/test/builders/group';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const path = { groupId: 'group-1' };
const invite = {
  token: 'TOKEN',
  url: 'https://kinstay.example/app/community/TOKEN',
  expiresAt: '2027-07-09T12:00:00Z',
};

function removeAdminRole() {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
}

beforeEach(() => {
  mockApi('getCommunity', {});
  mockApi('previewCommunityInvite', {
    communityId: 'community-1',
    communityName: 'Pine Lake',
    inviterGroupName: 'Okafor family',
  });
});

test('the Community segment of an unlinked group tells a member who can link it', async () => {
  removeAdminRole();
  await renderApp('/board?audience=community');

  expect(
    await screen.findByText('An admin of Lindqvist family can start or join one.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start a community' })).not.toBeOnTheScreen();
});

test('starting a community from the board leads to inviting a family', async () => {
  const createCommunity = mockApi('createCommunity', undefined);
  await renderApp('/board?audience=community');
  await pressButton('Start a community');
  await fillField('Community name', 'Pine Lake');
  mockApi('getCommunity', { community: buildCommunity({ otherGroupNames: [] }) });

  await pressButton('Start');

  expect(await screen.findByRole('button', { name: 'Create a link' })).toBeOnTheScreen();
  expect(createCommunity).toHaveBeenCalledWith({ path, body: { name: 'Pine Lake' } });
});

test('an admin creates a link', async () => {
  mockApi('getCommunity', { community: buildCommunity() });
  mockApi('createCommunityInvite', invite);
  await renderApp('/community');
  await screen.findByText('Okafor family');
  mockApi('getCommunity', { community: buildCommunity({ invite }) });

  await pressButton('Create a link');

  expect(await screen.findByText(invite.url)).toBeOnTheScreen();
});

test('an admin revokes the link after confirming', async () => {
  mockApi('getCommunity', { community: buildCommunity({ invite }) });
  const revokeInvite = mockApi('revokeCommunityInvite', undefined);
  await renderApp('/community');
  await pressButton('Revoke link');

  await pressButton('Revoke');

  await waitFor(() => expect(revokeInvite).toHaveBeenCalledWith({ path }));
});

test('an admin leaves after confirming', async () => {
  mockApi('getCommunity', { community: buildCommunity() });
  mockApi('leaveCommunity', undefined);
  await renderApp('/community');
  await pressButton('Leave community');
  mockApi('getCommunity', {});

  await pressButton('Leave');

  expect(await screen.findByText('Your family isn’t in a community')).toBeOnTheScreen();
});

test('a member sees the families and no admin action', async () => {
  removeAdminRole();
  mockApi('getCommunity', { community: buildCommunity() });
  await renderApp('/community');

  await screen.findByText('Okafor family');

  expect(screen.queryByRole('button', { name: /Rename|link|Leave/ })).not.toBeOnTheScreen();
});

test('an admin joins with a pasted message that holds the link', async () => {
  const joinCommunity = mockApi('joinCommunity', undefined);
  const app = await renderApp('/community');
  await pressButton('Join with a link');
  await fillField('Invite link', `Join Pine Lake on Kinstay: ${invite.url}`);
  await pressButton('Open invite');

  await pressButton('Join as Lindqvist family');

  await waitFor(() => expect(app.getPathname()).toBe('/board'));
  expect(joinCommunity).toHaveBeenCalledWith({ path, body: { token: 'TOKEN' } });
});

test('the link page tells a member to ask an admin', async () => {
  removeAdminRole();
  await renderApp('/community/TOKEN');

  expect(await screen.findByText('Only an admin can accept')).toBeOnTheScreen();
});

test('the link page switches to another group that the user administers', async () => {
  mockApi('listGroups', {
    items: [buildGroup(), buildGroup({ id: 'group-2', name: 'Berg family' })],
  });
  await renderApp('/community/TOKEN?groupId=group-1');

  await pressButton('Switch to Berg family');

  expect(await screen.findByRole('button', { name: 'Join as Berg family' })).toBeOnTheScreen();
});

test('an expired link says so', async () => {
  mockApiError('previewCommunityInvite', 422, {
    code: 'invite_expired',
    message: 'Invite expired',
  });
  await renderApp('/community/TOKEN');

  expect(await screen.findByText('Invite expired')).toBeOnTheScreen();
});
