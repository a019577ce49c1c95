import { screen } from '@testing-library/react-native';

import { buildSignInResult } from '@/test/builders/signInResult';
import { buildUser } from '@/test/builders/user';
import { fillField, findGroupSwitcher, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';
import { requestCode, signInWithCode } from '@/test/signIn';

describe('with a code', () => {
  beforeEach(() => renderApp('/', { session: null }));

  test('a complete code signs in and opens the only group', async () => {
    const { verifySignIn } = await signInWithCode();

    expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
    expect(verifySignIn.mock.calls).toEqual([
      [{ body: { email: 'maja@example.com', code: '1234 5678' } }],
    ]);
  });

  test('a refused address is explained beside its field', async () => {
    const message = 'Enter an email address.';
    mockApiError('requestSignIn', 422, { code: 'invalid', field: 'email', message });

    await fillField('Email', 'maja');
    await pressButton('Email me a code');

    expect(await screen.findByHintText(message)).toHaveDisplayValue('maja');
  });

  test('without a connection the address is kept', async () => {
    await goOffline();

    await requestCode();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maja@example.com');
  });

  test('the code is shown in two groups of four', async () => {
    await requestCode();

    await fillField('Code', '123456');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('1234 56');
  });

  test('an incomplete code is not sent', async () => {
    const verifySignIn = mockApi('verifySignIn', buildSignInResult());
    await requestCode();

    await fillField('Code', '1234');
    await pressButton('Sign in');

    expect(await screen.findByText('Enter all 8 digits.')).toBeOnTheScreen();
    expect(verifySignIn).not.toHaveBeenCalled();
  });

  test('too many wrong codes show "Try again later"', async () => {
    mockApiError('verifySignIn', 429, { code: 'rate_limited', message: 'Try again later' });
    await requestCode();

    await fillField('Code', '00000000');

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  });

  test('a new code goes to the same address', async () => {
    const requestSignIn = await requestCode(' maja@example.com ');

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
    expect(requestSignIn).toHaveBeenNthCalledWith(2, { body: { email: 'maja@example.com' } });
  });

  test('a mistyped address can be corrected', async () => {
    await requestCode('maja@exmaple.com');

    await pressButton('Change email');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('maja@exmaple.com');
  });
});

describe('with the emailed link', () => {
  test('the link is used only when Continue is pressed', async () => {
    const verifySignIn = mockApi('verifySignIn', buildSignInResult());
    await renderApp('/verify?token=link-token&invite=invite-token', { session: null });
    await screen.findByText('Sign in to Kinstay');
    expect(verifySignIn).not.toHaveBeenCalled();

    await pressButton('Continue');

    expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
    expect(verifySignIn).toHaveBeenCalledWith({
      body: { token: 'link-token', inviteToken: 'invite-token' },
    });
  });

  test('the link replaces an existing session', async () => {
    mockApi('verifySignIn', buildSignInResult());
    await renderApp('/verify?token=link-token');

    await pressButton('Continue');

    expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
  });

  test('a used link leads to sign-in, which keeps its invite', async () => {
    mockApiError('verifySignIn', 422, { code: 'link_expired', message: 'This link has expired.' });
    await renderApp('/verify?token=link-token&invite=invite-token', { session: null });

    await pressButton('Continue');
    await pressButton('Go to sign-in');
    const requestSignIn = await requestCode();

    expect(requestSignIn).toHaveBeenCalledWith({
      body: { email: 'maja@example.com', inviteToken: 'invite-token' },
    });
  });

  test('without a connection the link can be tried again', async () => {
    await goOffline();
    await renderApp('/verify?token=link-token', { session: null });

    await pressButton('Continue');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

describe('for the first time', () => {
  test('the user chooses a name before seeing a group', async () => {
    mockApi('getCurrentUser', buildUser({ displayName: '' }));
    const updateCurrentUser = mockApi('updateCurrentUser', buildUser());
    await renderApp('/');

    await fillField('Your name', 'Maja Berg');
    mockApi('getCurrentUser', buildUser());
    await pressButton('Continue');

    expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
    expect(updateCurrentUser).toHaveBeenCalledWith({ body: { displayName: 'Maja Berg' } });
  });
});
