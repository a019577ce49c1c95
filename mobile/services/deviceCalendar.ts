import dayjs from 'dayjs';
import { isRunningInExpoGo } from 'expo';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent, Group } from '@/services/api/generated';
import { logoColors } from '@/theme';
import { parseAsUtc } from '@/utils/dates';

// Android has no dependable handler for webcal: links, so the app keeps one local calendar per
// group. The calendar's `name` is the group's ID, and its existence is the subscription.

const ACCOUNT_NAME = 'Kinstay';
/**
 * The years before and after today that contain every listed event. The range is no wider, because
 * Android expands the recurring events of all calendars across it.
 */
const PAST_YEAR_COUNT = 3;
const FUTURE_YEAR_COUNT = 7;

/** A group that the user belongs to. `events` is undefined until they have loaded. */
type GroupEvents = { group: Group; events: CalendarEvent[] | undefined };

type EventFields = Pick<Calendar.ExpoCalendarEvent, 'title' | 'notes' | 'startDate' | 'endDate'>;

export async function listDeviceCalendarGroupIds(): Promise<string[]> {
  return (await listOwnCalendars()).flatMap(({ name }) => name ?? []);
}

/** Asks for the calendar permission, then creates an empty calendar for `group`. */
export async function addDeviceCalendar(group: Group): Promise<'added' | 'denied'> {
  const { granted } = await Calendar.requestCalendarPermissions();
  if (!granted) return 'denied';
  // A calendar outlives a reinstall, and cannot be seen until the permission is granted again.
  if ((await listDeviceCalendarGroupIds()).includes(group.id)) return 'added';

  await Calendar.createCalendar({
    name: group.id,
    title: group.name,
    color: logoColors.background,
    source: { isLocalAccount: true, name: ACCOUNT_NAME, type: Calendar.SourceType.LOCAL },
    ownerAccount: ACCOUNT_NAME,
    // Calendar apps then offer no edits, which the next sync would undo.
    accessLevel: Calendar.CalendarAccessLevel.READ,
  });
  return 'added';
}

export async function deleteDeviceCalendar(groupId: string): Promise<void> {
  await (await listOwnCalendars()).find(({ name }) => name === groupId)?.delete();
}

export async function deleteAllDeviceCalendars(): Promise<void> {
  await syncDeviceCalendars([]);
}

/** Updates the existing calendars of `sources`, and deletes those of any other group. */
export async function syncDeviceCalendars(sources: GroupEvents[]): Promise<void> {
  for (const calendar of await listOwnCalendars()) {
    const source = sources.find(({ group }) => group.id === calendar.name);
    await (source ? updateCalendar(calendar, source) : calendar.delete());
  }
}

async function listOwnCalendars(): Promise<Calendar.ExpoCalendar[]> {
  if (Platform.OS !== 'android' || isRunningInExpoGo()) return [];
  const { granted } = await Calendar.getCalendarPermissions();
  if (!granted) return [];
  return (await Calendar.getCalendars()).filter(({ source }) => source?.name === ACCOUNT_NAME);
}

async function updateCalendar(calendar: Calendar.ExpoCalendar, { group, events }: GroupEvents) {
  if (calendar.title !== group.name) await calendar.update({ title: group.name });
  // Android lists no events for a hidden calendar, so a sync would duplicate them all.
  if (!events || !calendar.isVisible) return;

  const missingEvents = new Map(events.map(toEventFields).map((event) => [getKey(event), event]));
  const startDate = dayjs().subtract(PAST_YEAR_COUNT, 'year').toDate();
  const endDate = dayjs().add(FUTURE_YEAR_COUNT, 'year').toDate();
  for (const storedEvent of await calendar.listEvents(startDate, endDate)) {
    const isExpected = missingEvents.delete(getKey(storedEvent));
    if (!isExpected) await storedEvent.delete();
  }
  for (const event of missingEvents.values()) {
    await calendar.createEvent({
      ...event,
      allDay: true,
      // Android requires an all-day event to start and end at midnight UTC.
      timeZone: 'UTC',
      availability: Calendar.Availability.FREE,
    });
  }
}

function toEventFields({ title, description, startDate, endDate }: CalendarEvent): EventFields {
  return {
    title,
    notes: description,
    startDate: parseAsUtc(startDate),
    endDate: parseAsUtc(endDate),
  };
}

function getKey({ title, notes, startDate, endDate }: EventFields): string {
  return JSON.stringify([title, notes ?? '', new Date(startDate), new Date(endDate)]);
}
