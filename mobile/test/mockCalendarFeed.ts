import type { CalendarEvent } from '@/services/api/generated';

import { mockApi } from './mockApi';

export const FEED_URL = 'https://kinstay.test/calendar-feeds/SECRET/kinstay.ics';

export function buildCalendarEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    title: 'Maja Berg at Lake House',
    description: 'Bringing the kayaks',
    startDate: '2027-07-03',
    endDate: '2027-07-08',
    ...overrides,
  };
}

/** Serves a feed at `FEED_URL` that holds `events`. */
export function mockCalendarFeed(events = [buildCalendarEvent()]): void {
  mockApi('getCalendarFeed', { url: FEED_URL });
  mockApi('listCalendarEvents', { items: events });
}
