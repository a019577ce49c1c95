import { createUniqueEmail } from '@/test/server/builders';
import { getEmailLink, getSignInCode } from '@/test/server/mail';

import { expect, test } from './support/fixtures';
import { fillField, getButton, pressButton, requestCode, signUp } from './support/interactions';

test('the emailed code starts a session that survives a reload', async ({ openApp }) => {
  const page = await openApp('/');

  await signUp(page, createUniqueEmail(), 'Maja Berg');
  await expect(page.getByText('You’re not in a family yet')).toBeVisible();
  await page.reload();

  await expect(page.getByText('You’re not in a family yet')).toBeVisible();
});

test('a wrong code is refused and can be corrected', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp('/');
  await requestCode(page, email);

  await fillField(page, 'Code', '0000 0000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await fillField(page, 'Code', await getSignInCode(email));

  await expect(page.getByText('Welcome to Kinstay')).toBeVisible();
});

test('the emailed link signs in once, even after a mail scanner has loaded it', async ({
  openApp,
}) => {
  const email = createUniqueEmail();
  await requestCode(await openApp('/'), email);
  const link = await getEmailLink(email);
  const scannerPage = await openApp(link);
  await expect(getButton(scannerPage, 'Continue')).toBeVisible();

  const page = await openApp(link);
  await pressButton(page, 'Continue');

  await expect(page.getByText('Welcome to Kinstay')).toBeVisible();
  await pressButton(scannerPage, 'Continue');
  await expect(scannerPage.getByText('This link no longer works')).toBeVisible();
});

test('an unreachable server gives "Needs connection"', async ({ openApp }) => {
  const page = await openApp('/');
  await fillField(page, 'Email', createUniqueEmail());

  await page.route('**/auth/request', (route) => route.abort());
  await pressButton(page, 'Email me a code');

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('requesting a code offline says so without an uncaught error', async ({ openApp }) => {
  const page = await openApp('/');
  await fillField(page, 'Email', 'maja@example.com');
  await page.context().setOffline(true);

  await pressButton(page, 'Email me a code');

  await expect(page.getByText('Needs connection')).toBeVisible();
});
