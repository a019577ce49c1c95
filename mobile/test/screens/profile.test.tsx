import { screen, userEvent } from '@testing-library/react-native';

import { buildUser } from '@/test/builders/user';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

test('the avatar opens the profile', async () => {
  await renderApp('/more');

  await pressButton('Your profile');

  expect(await screen.findByText('maja@example.com')).toBeOnTheScreen();
});

test('the return key saves a new display name', async () => {
  const renamedUser = buildUser({ displayName: 'Maja Bergman' });
  const updateUser = mockApi('updateCurrentUser', renamedUser);
  await renderApp('/profile');
  await pressButton(/Change name/);
  mockApi('getCurrentUser', renamedUser);

  await userEvent.type(screen.getByLabelText('Your name'), 'man', { submitEditing: true });

  expect(await screen.findByText('Maja Bergman')).toBeOnTheScreen();
  expect(updateUser).toHaveBeenCalledWith({ body: { displayName: 'Maja Bergman' } });
});

test('a discarded name is not there when the sheet opens again', async () => {
  await renderApp('/profile');
  await pressButton(/Change name/);
  await fillField('Your name', 'Someone else');

  await pressButton('Close');
  await pressButton('Discard');
  await pressButton(/Change name/);

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maja Berg');
});

test('signing out revokes the session and opens sign-in', async () => {
  const signOut = mockApi('signOut', undefined);
  await renderApp('/profile');

  await pressButton(/On this device only/);
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(signOut).toHaveBeenCalledTimes(1);
});
