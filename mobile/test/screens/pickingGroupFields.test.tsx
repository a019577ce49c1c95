import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockBookingRule } from '@/test/mockBookingRule';
import { renderApp } from '@/test/renderApp';

beforeEach(async () => {
  mockBookingRule();
  await renderApp('/seasons/new?propertyId=property-1');
  await pressButton('Add group');
  await pressControl('checkbox', 'Maja');
});

test('a new group asks only for its members', () => {
  expect(screen.queryByLabelText('Group name')).toBeNull();
});

test('a new group can be named', async () => {
  await pressButton('Name and dates');

  await fillField('Group name', 'The Bergs');

  expect(screen.getByRole('button', { name: /^1\. The Bergs/ })).toBeOnTheScreen();
});

test('members who already have a turn are offered last', async () => {
  await pressButton('Add group');

  expect(screen.getByText('Already in another group')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName('Maja');
});
