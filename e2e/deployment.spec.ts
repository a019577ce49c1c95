import { getBookingBar, submitBooking } from './support/calendar';
import {
  fillField,
  getVisibleText,
  pressButton,
  requestCode,
  submitGroupAndProperty,
} from './support/interactions';
import { expect, test } from './support/productionServer';

test('the production build signs a user in by email, books, and reloads a deep link', async ({
  mailServer,
  page,
}) => {
  const email = 'maja@example.com';
  const month = `${new Date().getFullYear() + 1}-07`;

  await test.step('sign in through the link that arrives by SMTP', async () => {
    await page.goto('/');
    await requestCode(page, email);
    await page.goto(mailServer.getSignInLink(email).href);
    await pressButton(page, 'Continue');
    await fillField(page, 'Your name', 'Maja Berg');
    await pressButton(page, 'Continue');
  });

  await test.step('create a group and a property, then book', async () => {
    await submitGroupAndProperty(page);
    await expect(page).toHaveURL('/app/calendar');
    await page.goto(`/app/calendar?month=${month}`);
    await submitBooking(page, `${month}-03`, `${month}-07`);
  });

  await test.step('reload the booking’s own address', async () => {
    await getBookingBar(page, 'You, Lake House, Jul 3 – 7').click();
    await expect(page).toHaveURL(/\/app\/bookings\/[\da-f-]{36}$/);
    await page.reload();
    await expect(getVisibleText(page, '4 nights')).toBeVisible();
  });
});

test('the script that the page loads is compressed and cached for a year', async ({ page }) => {
  const scriptResponse = page.waitForResponse(/-[\da-f]{32}\.js$/);

  await page.goto('/', { waitUntil: 'commit' });

  expect((await scriptResponse).headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringContaining('Accept-Encoding'),
  });
});

test('the page is revalidated and has the security headers', async ({ request }) => {
  const response = await request.get('/app/calendar');

  expect(response.headers()).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringMatching(
      /^default-src 'self';.*frame-ancestors 'none'/,
    ),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});
