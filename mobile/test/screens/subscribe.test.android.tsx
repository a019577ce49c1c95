import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { endSession } from '@/stores/session';
import { reopenApp } from '@/test/appState';
import { buildGroup } from '@/test/builders/group';
import { advanceTime } from '@/test/clock';
import { fakeCalendarModule } from '@/test/fakes/calendar';
import { pressButton } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { buildCalendarEvent, mockCalendarFeed } from '@/test/mockCalendarFeed';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

/** Subscribes to a feed of one event, and returns the calendar that the app created. */
async function addCalendar() {
  await renderApp('/subscribe');
  await pressButton('Add to my calendar');
  await screen.findByText('Added to this phone’s calendar');
  const [calendar] = fakeCalendarModule.calendars;
  await waitFor(() => expect(calendar.events).toHaveLength(1));
  return calendar;
}

async function renameGroup(name: string) {
  mockApi('listGroups', { items: [buildGroup({ name })] });
  await emitRealtimeEvent('group.updated');
}

function listCalendarTitles() {
  return fakeCalendarModule.calendars.map(({ title }) => title);
}

beforeEach(() => mockCalendarFeed());

test('adding the calendar writes each booking as an all-day event in UTC', async () => {
  const calendar = await addCalendar();

  expect(calendar.title).toBe('Lindqvist family');
  expect(calendar.events[0]).toEqual({
    title: 'Maja Berg at Lake House',
    notes: 'Bringing the kayaks',
    startDate: '2027-07-03T00:00:00.000Z',
    endDate: '2027-07-08T00:00:00.000Z',
    allDay: true,
    timeZone: 'UTC',
    availability: 'free',
  });
});

test('a new booking is added without rewriting the others', async () => {
  const calendar = await addCalendar();
  const [firstEvent] = calendar.events;

  mockCalendarFeed([buildCalendarEvent(), buildCalendarEvent({ title: 'Per at Ski Cabin' })]);
  await emitRealtimeEvent('booking.created');

  await waitFor(() => expect(calendar.events).toHaveLength(2));
  expect(calendar.events[0]).toBe(firstEvent);
});

test('a booking changed while the app was closed is replaced on return', async () => {
  const calendar = await addCalendar();

  mockCalendarFeed([buildCalendarEvent({ endDate: '2027-07-06' })]);
  await advanceTime(60_000);
  await reopenApp();

  const expected = [{ endDate: '2027-07-06T00:00:00.000Z' }];
  await waitFor(() => expect(calendar.events).toMatchObject(expected));
});

test('a hidden calendar is renamed but gets no duplicate events', async () => {
  const calendar = await addCalendar();
  calendar.isVisible = false;

  await renameGroup('The Bergs');

  await waitFor(() => expect(calendar.title).toBe('The Bergs'));
  expect(calendar.events).toHaveLength(1);
});

test('a calendar left by an earlier install is reused', async () => {
  await fakeCalendarModule.createCalendar({
    name: 'group-1',
    title: 'Lindqvist family',
    source: { name: 'Kinstay' },
  });

  await addCalendar();

  expect(listCalendarTitles()).toEqual(['Lindqvist family']);
});

test('the calendar can be removed', async () => {
  await addCalendar();

  await pressButton('Remove from my calendar');

  expect(await screen.findByText('Add to my calendar')).toBeOnTheScreen();
  expect(listCalendarTitles()).toEqual([]);
});

test('removal from the group erases its calendar', async () => {
  await addCalendar();

  mockApi('listGroups', { items: [] });
  await emitRealtimeEvent('member.updated');

  await waitFor(() => expect(listCalendarTitles()).toEqual([]));
});

test('sign-out erases only the app’s own calendars', async () => {
  await addCalendar();
  await fakeCalendarModule.createCalendar({
    name: 'work',
    title: 'Work',
    source: { name: 'maja@example.com' },
  });

  await act(async () => endSession());

  await waitFor(() => expect(listCalendarTitles()).toEqual(['Work']));
});

test('a denied permission is explained and links to the system settings', async () => {
  fakeCalendarModule.isDialogAccepted = false;
  await renderApp('/subscribe');

  await pressButton('Add to my calendar');
  await pressButton('Settings');

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
