import type { Locator, Page } from '@playwright/test';

import { getButton, pressButton } from './interactions';

const fullDateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'full', timeZone: 'UTC' });

/** Selects two YYYY-MM-DD dates in the month that the open booking form shows. */
export async function selectDates(page: Page, checkIn: string, checkOut: string): Promise<void> {
  for (const date of [checkIn, checkOut]) {
    const name = fullDateFormat.format(new Date(date));
    await page.getByTestId('range-calendar').getByRole('button', { name }).click();
  }
}

/** Opens the booking form from the calendar, selects the dates and saves. */
export async function submitBooking(page: Page, checkIn: string, checkOut: string): Promise<void> {
  await pressButton(page, 'New stay');
  await selectDates(page, checkIn, checkOut);
  await pressButton(page, 'Save');
}

/** Returns the first week's segment of the bar with a `label` such as "You, Lake House, Jul 3 – 7". */
export function getBookingBar(page: Page, label: string): Locator {
  return getButton(page, label).first();
}
