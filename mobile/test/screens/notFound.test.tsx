import { findGroupSwitcher, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

test('an unknown link leads to Home', async () => {
  await renderApp('/no/such/page');

  await pressButton('Go to Home');

  expect(await findGroupSwitcher('Lindqvist family')).toBeOnTheScreen();
});
