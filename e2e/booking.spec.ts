import { addMember, createBooking, createGroupWithProperty } from '@/test/server/builders';

import { getBookingBar, selectDates, submitBooking } from './support/calendar';
import { expect, test } from './support/fixtures';
import { fillField, getVisibleText, pressButton } from './support/interactions';

test('a booking appears on another member’s open calendar', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  const member = await addMember(fixture, 'Per Lindqvist');
  const memberPage = await openApp('/calendar', { session: member });
  await expect(getVisibleText(memberPage, 'No stays yet')).toBeVisible();
  const adminPage = await openApp('/calendar', { session: fixture.admin });

  await submitBooking(adminPage, '2027-07-03', '2027-07-07');

  await expect(getBookingBar(memberPage, 'Maja Berg, Lake House, Jul 3 – 7')).toBeInViewport();
});

test('a booking can start on the day that another ends', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  await createBooking(fixture, fixture.admin, { checkIn: '2027-07-03', checkOut: '2027-07-07' });
  const page = await openApp('/calendar', { session: await addMember(fixture, 'Per Lindqvist') });

  await submitBooking(page, '2027-07-07', '2027-07-09');

  await expect(getBookingBar(page, 'You, Lake House, Jul 7 – 9')).toBeInViewport();
  await expect(getBookingBar(page, 'Maja Berg, Lake House, Jul 3 – 7')).toBeInViewport();
});

test('an overlapping booking is refused with the name of the other owner', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  await createBooking(fixture, fixture.admin, { checkIn: '2027-07-03', checkOut: '2027-07-07' });
  const page = await openApp('/bookings/new', {
    session: await addMember(fixture, 'Per Lindqvist'),
  });
  await selectDates(page, '2027-07-06', '2027-07-08');

  const saveResponse = page.waitForResponse(`**/groups/${fixture.group.id}/bookings`);
  await pressButton(page, 'Save');

  expect((await saveResponse).status()).toBe(422);
  await expect(
    page.getByText('These dates overlap Maja Berg’s stay, Jul 3 – 7, 2027.'),
  ).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a device in ${timezoneId} shows the property’s dates`, async ({ openApp }) => {
    const fixture = await createGroupWithProperty();
    await createBooking(fixture, fixture.admin, { checkIn: '2027-08-01', checkOut: '2027-08-04' });
    const page = await openApp('/calendar?month=2027-08', { session: fixture.admin, timezoneId });

    await getBookingBar(page, 'You, Lake House, Aug 1 – 4').click();

    await expect(getVisibleText(page, 'Sun, Aug 1')).toBeVisible();
  });
}

test('the error under a long note is scrolled into view', async ({ openApp }) => {
  const { admin } = await createGroupWithProperty();
  const viewport = { width: 320, height: 640 };
  const page = await openApp('/bookings/new', { session: admin, viewport });
  await selectDates(page, '2027-07-03', '2027-07-07');
  await fillField(page, 'Note', 'Kayaks. '.repeat(70));

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /500 characters/)).toBeInViewport();
});
