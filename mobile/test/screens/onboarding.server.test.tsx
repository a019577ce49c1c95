import { screen } from '@testing-library/react-native';

import * as api from '@/services/api/generated';
import { fillField, findGroupSwitcher, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { addMember, createGroupWithProperty, createShareLink } from '@/test/server/builders';
import { signUp } from '@/test/server/signUp';

test('a new user signs in, chooses a name and creates a group', async () => {
  await renderApp('/', { session: null });

  await signUp('Maja Berg');
  await pressButton('Create a family');
  await fillField('Family name', 'Berg family');
  await pressButton('Create family');

  expect(await findGroupSwitcher('Berg family')).toBeOnTheScreen();
  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

test('a new user joins a group through its share link', async () => {
  const invite = await createShareLink(await createGroupWithProperty());
  await renderApp(`/invite/${invite.token}`, { session: null });

  await pressButton('Continue');
  await signUp('Per Lindqvist');

  expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
});

test('a removed member loses the group without touching the app', async () => {
  const { admin, group } = await createGroupWithProperty();
  const member = await addMember({ admin, group }, 'Per Lindqvist');
  await renderApp('/', { session: member });
  await findGroupSwitcher('Lindqvist family');

  await api.removeMember({ auth: admin.token, path: { groupId: group.id, userId: member.userId } });

  expect(await screen.findByText('You’re not in a family yet')).toBeOnTheScreen();
});

test('a session revoked elsewhere signs the app out', async () => {
  const { admin } = await createGroupWithProperty();
  await renderApp('/', { session: admin });
  await findGroupSwitcher('Lindqvist family');

  await api.signOut({ auth: admin.token });

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
