import { screen } from '@testing-library/react-native';

import { buildGroup } from '@/test/builders/group';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

test('a pressed tab opens and is marked as selected', async () => {
  const app = await renderApp('/');

  await pressControl('tab', 'More');

  expect(app.getPathname()).toBe('/more');
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test('the top bar switches to another group', async () => {
  mockApi('listGroups', { items: [buildGroup(), buildGroup({ id: 'group-2', name: 'Okafors' })] });
  await renderApp('/more?groupId=group-1');

  await pressButton('Lindqvist family, switch family');
  await pressControl('radio', 'Okafors');

  expect(await screen.findByRole('button', { name: 'Okafors, switch family' })).toBeOnTheScreen();
});

test('More leads an admin to the properties', async () => {
  const app = await renderApp('/more');

  await pressButton(/Properties/);

  expect(app.getPathname()).toBe('/properties');
});

test('More hides the properties from a member who is not an admin', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  await renderApp('/more');

  await screen.findByText('Members');

  expect(screen.queryByText('Properties')).not.toBeOnTheScreen();
});

test('Back on a deep-linked screen opens its parent', async () => {
  const app = await renderApp('/members');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/more');
});

test('a screen says when the device is offline', async () => {
  await renderApp('/more');
  await screen.findByText('Members');

  await goOffline();

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
