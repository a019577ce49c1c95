import type { Page } from '@playwright/test';

import { createGroupWithCap, createGroupWithTurns } from '@/test/server/bookingRules';
import { addMember, createGroupWithProperty } from '@/test/server/builders';

import { getBookingBar, selectDates } from './support/calendar';
import { expect, test } from './support/fixtures';
import { fillField, getButton, getVisibleText, pressButton } from './support/interactions';

const FORM_URL = '/bookings/new?month=2027-09';

/** Selects three nights in September, and expects `message` from both the quote and the save. */
async function expectRefusal(page: Page, message: string) {
  await selectDates(page, '2027-09-13', '2027-09-16');
  await expect(page.getByText(message)).toBeVisible();

  const saveResponse = page.waitForResponse('**/groups/*/bookings');
  await pressButton(page, 'Save');

  expect((await saveResponse).status()).toBe(422);
  await expect(page.getByText(message)).toBeVisible();
}

test('a member of the second picking group is told when their turn opens', async ({ openApp }) => {
  const { member } = await createGroupWithTurns();
  const page = await openApp(FORM_URL, { session: member });

  await expectRefusal(page, 'Your turn opens on Jul 8, 2027 at 9:00 AM.');
});

test('with a cap of 7 and 5 nights held, 3 more are refused', async ({ openApp }) => {
  const { member } = await createGroupWithCap();
  const page = await openApp(FORM_URL, { session: member });

  await expectRefusal(
    page,
    'Autumn allows 7 nights per person. You have booked 5 and have 2 left.',
  );
});

test('a turn that opens appears on an open Home, and leads to a booking', async ({
  openApp,
  clock,
}) => {
  const { member } = await createGroupWithTurns();
  const page = await openApp('/', { session: member });
  await expect(page.getByText('Upcoming stays', { exact: true })).toBeVisible();
  await expect(page.getByText('Your turn is open')).toBeHidden();

  await clock.setTime('2027-07-08T09:00:00-04:00');
  await pressButton(page, 'Book Autumn');
  await selectDates(page, '2027-09-13', '2027-09-16');
  await pressButton(page, 'Save');

  await expect(getBookingBar(page, 'You, Lake House, Sep 13 – 16')).toBeInViewport();
});

test('an admin drags the picking order and types its first date', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  await addMember(fixture, 'Per Lindqvist');
  const page = await openApp(`/seasons/new?propertyId=${fixture.property.id}`, {
    session: fixture.admin,
  });
  await fillField(page, 'Season name', 'Summer');
  await pressButton(page, 'Give each person a turn');

  await getButton(page, 'Move Per').dragTo(getButton(page, 'Move Maja'), {
    steps: 10,
    force: true,
  });
  await page.getByLabel('First turn opens, date').pressSequentially('03062028');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /^Opens /)).toHaveText([
    'Opens Mon, Mar 6, 2028, 9:00 AM',
    'Opens Mon, Mar 13, 2028, 9:00 AM',
  ]);
  await pressButton(page, 'All seasons');
  await expect(page.getByText('Your turn opens Mon, Mar 13, 2028, 9:00 AM')).toBeVisible();
});
