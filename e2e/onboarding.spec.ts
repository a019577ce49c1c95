import { createAccount, createGroupWithProperty, createUniqueEmail } from '@/test/server/builders';
import { getEmailLink } from '@/test/server/mail';

import { getBookingBar, submitBooking } from './support/calendar';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getVisibleText,
  pressButton,
  pressTab,
  signUp,
  submitGroupAndProperty,
} from './support/interactions';

const BOOKING_HINT = 'No stays yet — tap a day to book';

test('a new group with its first property has an empty calendar with the booking hint', async ({
  openApp,
}) => {
  const page = await openApp('/', { session: await createAccount('Maja Berg') });

  await submitGroupAndProperty(page);

  await expect(page).toHaveURL(/\/app\/calendar$/);
  await expect(getVisibleText(page, BOOKING_HINT)).toBeVisible();
});

test('a share link opened after its expiry says "Invite expired"', async ({ clock, openApp }) => {
  const { admin } = await createGroupWithProperty();
  const adminPage = await openApp('/members', { session: admin });
  await pressButton(adminPage, 'Share a link');
  await pressButton(adminPage, 'Create link');
  const link = await getVisibleText(adminPage, '/app/invite/').innerText();

  await clock.setTime('2027-07-10T12:00:00Z');
  const page = await openApp(link);

  await expect(page.getByText('Invite expired')).toBeVisible();
});

test('a new user sets up a group, invites a member and books, and the member sees it', async ({
  openApp,
}) => {
  const memberEmail = createUniqueEmail();
  const adminPage = await openApp('/');

  await test.step('sign in, then create a group and a property', async () => {
    await signUp(adminPage, createUniqueEmail(), 'Maja Berg');
    await submitGroupAndProperty(adminPage);
  });

  await test.step('invite a member by email', async () => {
    await pressTab(adminPage, 'More');
    await pressButton(adminPage, /^Members/);
    await pressButton(adminPage, 'Invite by email');
    await fillField(adminPage, 'Email', memberEmail);
    await pressButton(adminPage, 'Send invite');
    await expect(adminPage.getByText('Invite sent')).toBeVisible();
    await pressButton(adminPage, 'Back');
  });

  const memberPage = await openApp(await getEmailLink(memberEmail));

  await test.step('join through the emailed invite', async () => {
    await pressButton(memberPage, 'Continue');
    await signUp(memberPage, memberEmail, 'Per Lindqvist');
    await pressTab(memberPage, 'Calendar');
    await expect(getVisibleText(memberPage, BOOKING_HINT)).toBeVisible();
  });

  await test.step('book, which updates the member’s open calendar', async () => {
    await pressTab(adminPage, 'Calendar');
    await submitBooking(adminPage, '2027-07-03', '2027-07-07');
    await expect(getBookingBar(memberPage, 'Maja Berg, Lake House, Jul 3 – 7')).toBeInViewport();
  });
});
