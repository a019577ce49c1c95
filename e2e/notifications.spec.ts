import { getCurrentUser } from '@/services/api/generated';
import {
  addMember,
  createBooking,
  createGroupWithProperty,
  type Account,
} from '@/test/server/builders';
import { listEmails } from '@/test/server/mail';

import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/interactions';
import { listPushes } from './support/push';

const BOOKING = { checkIn: '2027-07-03', checkOut: '2027-07-07', note: 'Bringing the kayaks' };

/** Waits for the email about a new booking, and returns its link that contains `route`. */
async function getNotificationLink(account: Account, route: string): Promise<string> {
  const { data: user } = await getCurrentUser({ auth: account.token });
  async function findLink() {
    const words = (await listEmails(user.email)).flatMap(({ text }) => text.split(/\s/));
    return words.find((word) => word.includes(route)) ?? '';
  }
  await expect.poll(findLink).not.toBe('');
  return findLink();
}

test('a push arrives at 09:00 property time on the day before a booking', async ({ clock }) => {
  const fixture = await createGroupWithProperty();
  await createBooking(fixture, fixture.admin, BOOKING);

  await clock.setTime('2027-07-02T08:59:00-04:00');
  expect(await listPushes(fixture.admin)).toEqual([]);

  await clock.setTime('2027-07-02T09:00:00-04:00');
  await expect
    .poll(() => listPushes(fixture.admin))
    .toMatchObject([{ title: 'Your stay at Lake House starts tomorrow' }]);
});

test('the email about a new booking opens it', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createBooking(fixture, fixture.admin, BOOKING);

  const page = await openApp(await getNotificationLink(member, '/bookings/'), { session: member });

  await expect(getVisibleText(page, BOOKING.note)).toBeVisible();
});

test('an email switch reached from an email stays off', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createBooking(fixture, fixture.admin, BOOKING);
  const page = await openApp(await getNotificationLink(member, '/notifications'), {
    session: member,
  });
  const emailSwitch = page.getByRole('switch', { name: 'New stays: Email' });

  const saveResponse = page.waitForResponse('**/notification-preferences/newBooking');
  await emailSwitch.click();
  await saveResponse;
  await page.reload();

  await expect(emailSwitch).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'New stays: Push' })).toBeChecked();
});
