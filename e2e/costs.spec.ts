import { readFile } from 'node:fs/promises';

import { addMember, createBooking } from '@/test/server/builders';
import { createGroupWithRate } from '@/test/server/costs';

import { selectDates } from './support/calendar';
import { expect, test } from './support/fixtures';
import { fillField, getButton, pressButton, pressTab } from './support/interactions';

test('four nights and an extra are estimated at 450 and raise the balance by 450', async ({
  openApp,
}) => {
  const fixture = await createGroupWithRate();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createBooking(fixture, member, { checkIn: '2027-08-01', checkOut: '2027-08-02' });
  const costsPage = await openApp('/costs', { session: member });
  await expect(costsPage.getByText('You owe$100.00')).toBeVisible();
  const formPage = await openApp('/bookings/new', { session: member });

  await selectDates(formPage, '2027-07-12', '2027-07-16');
  await pressButton(formPage, 'Increase Cleaning');
  await expect(getButton(formPage, '$450 4 × $100 + $50 Cleaning')).toBeVisible();
  await pressButton(formPage, 'Save');

  await expect(costsPage.getByText('You owe$550.00')).toBeVisible();
});

test('a recorded payment settles the balance on the member’s open screen', async ({ openApp }) => {
  const fixture = await createGroupWithRate();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createBooking(fixture, member, { checkIn: '2027-07-12', checkOut: '2027-07-16' });
  const memberPage = await openApp('/costs', { session: member });
  await expect(memberPage.getByText('You owe$400.00')).toBeVisible();
  const adminPage = await openApp(`/costs/${member.userId}`, { session: fixture.admin });

  await pressButton(adminPage, 'Record payment');
  await pressButton(adminPage, 'Save');

  await expect(memberPage.getByText('All settled$0.00')).toBeVisible();
});

test('the downloaded ledger keeps accents, and a formula as text', async ({ openApp }) => {
  const fixture = await createGroupWithRate();
  await addMember(fixture, 'Åse Sjøberg');
  const page = await openApp('/costs', { session: fixture.admin });
  await pressTab(page, 'Ledger');
  await pressButton(page, 'Add charge');
  await pressButton(page, 'Charged to: Choose');
  await page.getByRole('radio', { name: 'Åse Sjøberg' }).click();
  await fillField(page, 'Amount (USD)', '12,50');
  await fillField(page, 'Note', '=1+1');
  await pressButton(page, 'Save');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export for a spreadsheet');
  await pressButton(page, '2027');

  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '\uFEFFDate,Member,Property,Stay,Note,Charge,Payment,Currency\r\n' +
      "2027-07-02,Åse Sjøberg,,,'=1+1,12.50,,USD\r\n",
  );
});
