import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillField, pressButton } from '@/test/interactions';
import { goOffline } from '@/test/network';
import { renderApp } from '@/test/renderApp';

async function openForm() {
  const app = await renderApp('/properties');
  await pressButton('Add property');
  return app;
}

test('an unchanged form closes without a confirmation', async () => {
  const app = await openForm();

  await pressButton('Close');

  expect(app.getPathname()).toBe('/properties');
});

test('a back action on a changed form can be cancelled', async () => {
  await openForm();
  await fillField('Name', 'Ski Cabin');

  act(() => router.back());
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ski Cabin');
});

test('Discard closes a changed form', async () => {
  const app = await openForm();
  await fillField('Name', 'Ski Cabin');

  await pressButton('Close');
  await pressButton('Discard');

  expect(app.getPathname()).toBe('/properties');
});

test('Discard closes a changed form that a deep link opened', async () => {
  const app = await renderApp('/properties/new');
  await fillField('Name', 'Ski Cabin');

  await pressButton('Close');
  await pressButton('Discard');

  expect(app.getPathname()).toBe('/properties');
});

test('a form is still guarded after a failed save', async () => {
  await openForm();
  await fillField('Name', 'Ski Cabin');
  await goOffline();
  await pressButton('Save');
  await screen.findByRole('alert');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
