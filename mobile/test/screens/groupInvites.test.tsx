import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { buildInvite } from '@/test/builders/invite';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const linkInvite = buildInvite();

async function openLinkInvite() {
  mockApi('listInvites', { items: [linkInvite] });
  await renderApp('/members');
  await pressControl('tab', 'Invitations');
  await pressButton(/Invite link/);
}

test('a sent email invite is listed with its expiry', async () => {
  const emailInvite = buildInvite({ kind: 'email', email: 'per@example.com' });
  const createInvite = mockApi('createInvite', emailInvite);
  mockApi('listInvites', { items: [emailInvite] });
  await renderApp('/members');

  await pressButton('Invite by email');
  await fillField('Email', 'per@example.com');
  await pressButton('Send invite');

  expect(await screen.findByRole('button', { name: /per@example.com/ })).toHaveTextContent(
    /Expires Fri, Jul 9/,
  );
  expect(createInvite).toHaveBeenCalledWith({
    path: { groupId: 'group-1' },
    body: { kind: 'email', email: 'per@example.com' },
  });
});

test('a refused address stays in the field, beside the reason', async () => {
  const message = 'Enter an email address.';
  mockApiError('createInvite', 422, { code: 'invalid', message, field: 'email' });
  await renderApp('/members');

  await pressButton('Invite by email');
  await fillField('Email', 'per@');
  await pressButton('Send invite');

  expect(await screen.findByHintText(message)).toHaveDisplayValue('per@');
});

test('a link is created with the selected expiry and shown for sharing', async () => {
  const createInvite = mockApi('createInvite', linkInvite);
  mockApi('listInvites', { items: [linkInvite] });
  await renderApp('/members');

  await pressButton('Share a link');
  await pressControl('tab', '30 days');
  await pressButton('Create link');

  expect(await screen.findByText(linkInvite.url)).toBeOnTheScreen();
  expect(createInvite).toHaveBeenCalledWith({
    path: { groupId: 'group-1' },
    body: { kind: 'link', expiresInDays: 30 },
  });
});

test('creating a link offline says that it needs a connection', async () => {
  await renderApp('/members');
  await pressButton('Share a link');
  await goOffline();

  await pressButton('Create link');

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
});

test('Share link opens the share sheet with the URL', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openLinkInvite();

  await pressButton('Share link');

  expect(share).toHaveBeenCalledWith({
    message: `Join Lindqvist family on Kinstay: ${linkInvite.url}`,
  });
});

test('Copy link writes the URL to the clipboard', async () => {
  await openLinkInvite();

  await pressButton('Copy link');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(linkInvite.url);
});

test('a revoked invite leaves the list and its sheet closes', async () => {
  const revokeInvite = mockApi('revokeInvite', undefined);
  await openLinkInvite();
  mockApi('listInvites', { items: [] });

  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(await screen.findByText('No pending invitations')).toBeOnTheScreen();
  expect(screen.queryByText(linkInvite.url)).not.toBeOnTheScreen();
  expect(revokeInvite).toHaveBeenCalledWith({ path: { inviteId: 'invite-1' } });
});
