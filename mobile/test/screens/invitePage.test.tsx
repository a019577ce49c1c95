import { screen } from '@testing-library/react-native';

import { buildTwoGroups } from '@/test/builders/group';
import { buildInvitePreview } from '@/test/builders/invitePreview';
import { findGroupSwitcher, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import { signInWithCode } from '@/test/signIn';

const inviteExpired = { code: 'invite_expired', message: 'Invite expired' };

beforeEach(() => {
  mockApi('previewInvite', buildInvitePreview());
});

test('a signed-in user joins only when Continue is pressed', async () => {
  const acceptInvite = mockApi('acceptInvite', { groupId: 'group-2' });
  await renderApp('/invite/invite-token');
  await screen.findByText('Join Okafor family');
  expect(acceptInvite).not.toHaveBeenCalled();

  mockApi('listGroups', { items: buildTwoGroups() });
  await pressButton('Continue');

  expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
});

test('a signed-out user joins by signing in', async () => {
  mockApi('listGroups', { items: buildTwoGroups() });
  await renderApp('/invite/invite-token', { session: null });

  await pressButton('Continue');
  const { verifySignIn } = await signInWithCode({ joinedGroupId: 'group-2' });

  expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
  expect(verifySignIn).toHaveBeenCalledWith({
    body: expect.objectContaining({ inviteToken: 'invite-token' }),
  });
});

test('an email invite fills in its address', async () => {
  mockApi('previewInvite', buildInvitePreview({ email: 'per@example.com' }));
  await renderApp('/invite/invite-token', { session: null });

  await pressButton('Continue');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('per@example.com');
});

test('a refusal to join is shown', async () => {
  const message = 'This invite is for another email address.';
  mockApiError('acceptInvite', 422, { code: 'invite_email_mismatch', message });
  await renderApp('/invite/invite-token');

  await pressButton('Continue');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an expired invite says so and leads to sign-in', async () => {
  mockApiError('previewInvite', 422, inviteExpired);
  await renderApp('/invite/invite-token', { session: null });
  expect(await screen.findByText('Invite expired')).toBeOnTheScreen();

  await pressButton('Go to sign-in');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('an invite that expires during sign-in does not prevent it', async () => {
  await renderApp('/sign-in?invite=invite-token', { session: null });

  await signInWithCode({ inviteError: inviteExpired });

  expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
  expect(screen.getByText('Invite expired')).toBeOnTheScreen();
});
