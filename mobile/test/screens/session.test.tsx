import { act, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { getCurrentUser } from '@/services/api/generated';
import { getSessionToken, startSession } from '@/stores/session';
import { buildTwoGroups } from '@/test/builders/group';
import { buildSignInResult } from '@/test/builders/signInResult';
import { findGroupSwitcher, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { renderApp, restartApp, TEST_SESSION } from '@/test/renderApp';
import { signInWithCode } from '@/test/signIn';

const unauthenticated = { code: 'unauthenticated', message: 'Please sign in again.' };

async function emitLink(url: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url }));
}

test('the token is kept in the secure store', async () => {
  await renderApp('/', { session: null });

  await signInWithCode({ token: 'secret-token' });
  await findGroupSwitcher('Lindqvist family');

  expect(SecureStore.getItem('kinstay.session')).toContain('secret-token');
});

test('a 401 signs out', async () => {
  mockApiError('listGroups', 401, unauthenticated);

  await renderApp('/');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(SecureStore.getItem('kinstay.session')).not.toContain(TEST_SESSION.token);
});

test('a 401 for an earlier session does not sign out', async () => {
  startSession(TEST_SESSION);
  mockApiError('getCurrentUser', 401, unauthenticated).mockImplementation(() => {
    startSession({ ...TEST_SESSION, token: 'newer-token' });
    return unauthenticated;
  });

  await expect(getCurrentUser()).rejects.toThrow('401');

  expect(getSessionToken()).toBe('newer-token');
});

test('a server failure offers Retry and keeps the session', async () => {
  mockApiError('getCurrentUser', 503, { code: 'unavailable', message: 'Try again shortly.' });

  await renderApp('/');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getSessionToken()).toBe(TEST_SESSION.token);
});

test('signing out revokes the session', async () => {
  const signOut = mockApi('signOut', undefined);
  await renderApp('/groups');

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(signOut).toHaveBeenCalledTimes(1);
});

test('signing out works without a connection', async () => {
  await renderApp('/groups');
  await screen.findByText('Lindqvist family');
  await goOffline();

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('signing in after a sign-out starts at Home', async () => {
  mockApi('signOut', undefined);
  const app = await renderApp('/groups');
  await pressButton('Sign out');

  await signInWithCode();

  await findGroupSwitcher('Lindqvist family');
  expect(app.getPathname()).toBe('/');
});

describe('a link that needs a sign-in', () => {
  beforeEach(() => {
    mockApi('listGroups', { items: buildTwoGroups() });
  });

  test('opens in its group after the code', async () => {
    await renderApp('/more?groupId=group-2', { session: null });

    await signInWithCode();

    expect(await screen.findByText('Your account')).toBeOnTheScreen();
    expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
  });

  test('opens when it arrived while the sign-in screen was showing', async () => {
    await renderApp('/', { session: null });
    await emitLink('kinstay://more?groupId=group-2');

    await signInWithCode();

    expect(await screen.findByText('Your account')).toBeOnTheScreen();
    expect(await findGroupSwitcher('Okafor family')).toBeOnTheScreen();
  });

  test('opens after the emailed link has started the app again', async () => {
    mockApi('verifySignIn', buildSignInResult());
    await renderApp('/more?groupId=group-2', { session: null });
    await restartApp('/verify?token=link-token');

    await pressButton('Continue');

    expect(await screen.findByText('Your account')).toBeOnTheScreen();
  });

  test('opens when the stored session had expired', async () => {
    mockApiError('listGroups', 401, unauthenticated);
    await renderApp('/more?groupId=group-2');
    await screen.findByLabelText('Email');
    mockApi('listGroups', { items: buildTwoGroups() });

    await signInWithCode();

    expect(await screen.findByText('Your account')).toBeOnTheScreen();
  });
});
