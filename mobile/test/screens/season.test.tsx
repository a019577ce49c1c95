import { screen, waitFor } from '@testing-library/react-native';

import { buildBookingRule, buildPickingGroup } from '@/test/builders/bookingRule';
import { buildGroup } from '@/test/builders/group';
import { pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { mockBookingRule } from '@/test/mockBookingRule';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp, restartApp } from '@/test/renderApp';

const LIST_URL = '/properties/property-1/rules';
const SEASON_URL = '/seasons/rule-1';

function mockMemberWithoutRoles() {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
}

beforeEach(() => mockBookingRule());

test('the property’s settings lead to its seasons', async () => {
  const app = await renderApp('/properties/property-1');

  await pressButton(/Booking rules/);
  await pressButton(/Winter 2027–28/);

  expect(app.getPathname()).toBe(SEASON_URL);
});

test('the list omits the seasons of other properties', async () => {
  const otherRule = buildBookingRule({ id: 'rule-2', propertyId: 'property-2', name: 'Easter' });
  mockApi('listBookingRules', { items: [buildBookingRule(), otherRule] });
  await renderApp(LIST_URL);

  await screen.findByText('Winter 2027–28');

  expect(screen.queryByText('Easter')).toBeNull();
});

test('a member sees the list without a way to add a season', async () => {
  mockMemberWithoutRoles();
  await renderApp(LIST_URL);

  await screen.findByText('Your turn is open');

  expect(screen.queryByText('Add season')).toBeNull();
});

test('the picking order says whose turn it is', async () => {
  await renderApp(SEASON_URL);

  expect(await screen.findByText('The Bergs (you)')).toBeOnTheScreen();
  expect(screen.getByText('Jun 21 – 27 · 7 nights booked')).toBeOnTheScreen();
  expect(screen.getByText('Until Sun, Jul 4, 21:00')).toBeOnTheScreen();
  expect(screen.getByText('Opens Mon, Jul 5, 09:00')).toBeOnTheScreen();
  expect(screen.getByText('From Mon, Jul 12, 09:00')).toBeOnTheScreen();
});

test('a group lists the members whom its name leaves out', async () => {
  mockBookingRule({ pickingGroups: [buildPickingGroup({ memberIds: ['user-1', 'user-3'] })] });

  await renderApp(SEASON_URL);

  expect(await screen.findByText('With Elin')).toBeOnTheScreen();
});

test('a member whose name is only part of a word in the group’s name is listed', async () => {
  const pickingGroup = buildPickingGroup({ name: 'The Perssons', memberIds: ['user-2'] });
  mockBookingRule({ pickingGroups: [pickingGroup] });

  await renderApp(SEASON_URL);

  expect(await screen.findByText('With Per')).toBeOnTheScreen();
});

test('every member’s nights are listed, most first', async () => {
  await renderApp(SEASON_URL);

  const rows = await screen.findAllByRole('img', { name: /nights$/ });

  const expected = ['Per: 7 nights', 'You: 5 nights', 'Elin: 0 nights'];
  expected.forEach((name, index) => expect(rows[index]).toHaveAccessibleName(name));
});

test('own nights against the cap follow a booking event', async () => {
  await renderApp(SEASON_URL);
  await screen.findByText('5 of 7 nights used');
  mockBookingRule({ memberNights: [] });

  await emitRealtimeEvent('booking.cancelled');

  expect(await screen.findByText('0 of 7 nights used')).toBeOnTheScreen();
});

test('a member can book the season but not change it', async () => {
  mockMemberWithoutRoles();
  await renderApp(SEASON_URL);

  await screen.findByText('Book a stay');

  expect(screen.queryByText(/^(Edit|Copy to next year|Delete season)$/)).toBeNull();
});

test('an ended season offers no booking', async () => {
  mockBookingRule({ seasonStart: '2026-12-15', seasonEnd: '2027-03-15' });
  await renderApp(SEASON_URL);

  await screen.findByText('Nights this season');

  expect(screen.queryByText('Book a stay')).toBeNull();
});

test('deleting a season asks first and returns to the list', async () => {
  const deleteRule = mockApi('deleteBookingRule', undefined);
  const app = await renderApp(SEASON_URL);

  await pressButton('Delete season');
  await pressButton('Delete');

  expect(deleteRule).toHaveBeenCalledWith({ path: { ruleId: 'rule-1' } });
  await waitFor(() => expect(app.getPathname()).toBe(LIST_URL));
});

test('deleting a new copy opens the list instead of the copied season', async () => {
  mockApi('createBookingRule', buildBookingRule({ id: 'rule-2' }));
  mockApi('deleteBookingRule', undefined);
  const app = await renderApp(SEASON_URL);
  await pressButton('Copy to next year');
  await pressButton('Save');

  await pressButton('Delete season');
  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe(LIST_URL));
});

test('a season that someone deletes says so', async () => {
  await renderApp(SEASON_URL);
  await screen.findByText('Picking order');
  mockApiError('getBookingRule', 404, { code: 'not_found', message: 'We couldn’t find that.' });

  await emitRealtimeEvent('bookingRule.updated');

  expect(await screen.findByText('This season is no longer on the calendar')).toBeOnTheScreen();
});

test('a season that failed to load can be retried', async () => {
  mockApiError('getBookingRule', 500, { code: 'internal', message: 'Something went wrong.' });
  await renderApp(SEASON_URL);
  await screen.findByText('Something went wrong.');
  mockBookingRule();

  await pressButton('Retry');

  expect(await screen.findByText('Picking order')).toBeOnTheScreen();
});

test('a season is readable offline after a restart', async () => {
  await renderApp(SEASON_URL);
  await screen.findByText('Picking order');
  await goOffline();

  await restartApp(SEASON_URL);

  expect(await screen.findByText('The Bergs (you)')).toBeOnTheScreen();
});
