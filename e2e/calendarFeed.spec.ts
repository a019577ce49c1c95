import type { Page } from '@playwright/test';
import ICAL from 'ical.js';

import { getCalendarFeed } from '@/services/api/generated';
import { createBooking, createGroupWithProperty } from '@/test/server/builders';

import { getBookingBar, submitBooking } from './support/calendar';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, pressButton } from './support/interactions';

const permissions = ['clipboard-read', 'clipboard-write'];

async function copyFeedUrl(page: Page): Promise<string> {
  await pressButton(page, 'Copy link');
  await expect(getButton(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Reads the feed as a calendar app does: without a session, through an independent parser. */
async function fetchEvents(feedUrl: string) {
  const response = await fetch(feedUrl);
  expect(response.status).toBe(200);
  const calendar = ICAL.Component.fromString(await response.text());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { summary, description, startDate, endDate } = new ICAL.Event(component);
    return { summary, description, start: startDate.toString(), end: endDate.toString() };
  });
}

test('a new booking appears in a subscribed calendar at its next refresh', async ({ openApp }) => {
  const { admin } = await createGroupWithProperty();
  const page = await openApp('/calendar', { session: admin, permissions });
  await pressButton(page, 'Subscribe');
  const feedUrl = await copyFeedUrl(page);
  expect(await fetchEvents(feedUrl)).toEqual([]);

  await pressButton(page, 'Back');
  await submitBooking(page, '2027-07-03', '2027-07-07');
  await expect(getBookingBar(page, 'You, Lake House, Jul 3 – 7')).toBeInViewport();

  const expected = { summary: 'Maja Berg at Lake House', start: '2027-07-03', end: '2027-07-08' };
  expect(await fetchEvents(feedUrl)).toMatchObject([expected]);
});

test('a parser reads back a note with separators, a newline and multibyte text', async () => {
  const note = `Milk, eggs; key\n${'ø'.repeat(80)}`;
  const fixture = await createGroupWithProperty();
  const { admin, group } = fixture;
  await createBooking(fixture, admin, { checkIn: '2027-07-03', checkOut: '2027-07-07', note });

  const { data: feed } = await getCalendarFeed({ auth: admin.token, path: { groupId: group.id } });

  expect(await fetchEvents(feed.url)).toMatchObject([{ description: note }]);
});

test('a new link ends the old one', async ({ openApp }) => {
  const { admin } = await createGroupWithProperty();
  const page = await openApp('/subscribe', { session: admin, permissions });
  const oldUrl = await copyFeedUrl(page);

  await pressButton(page, 'Get a new link');
  await pressButton(page, 'Replace link');
  await expect(getVisibleText(page, 'Your new link is ready')).toBeVisible();

  expect((await fetch(oldUrl)).status).toBe(404);
  expect(await fetchEvents(await copyFeedUrl(page))).toEqual([]);
});
