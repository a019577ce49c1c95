import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import * as api from '@/services/api/generated';
import { fillField, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { addMember, createGroupWithProperty } from '@/test/server/builders';

type Fixture = Awaited<ReturnType<typeof createGroupWithProperty>>;

async function createAutumnRule({ admin, property }: Fixture, rule: Partial<api.BookingRuleInput>) {
  await api.createBookingRule({
    auth: admin.token,
    path: { propertyId: property.id },
    body: {
      name: 'Autumn',
      seasonStart: '2027-09-01',
      seasonEnd: '2027-10-31',
      pickingGroups: [],
      ...rule,
    },
  });
}

function buildPickingGroup(userId: string, startDate: string, endDate: string) {
  return {
    name: 'Group',
    memberIds: [userId],
    windowStart: `${startDate}T09:00`,
    windowEnd: `${endDate}T09:00`,
  };
}

/** Selects three nights in September, and expects `message` both before and after Save. */
async function expectRefusal(session: Fixture['admin'], message: string) {
  const app = await renderApp('/bookings/new?checkIn=2027-09-13', { session });
  await pressButton('Thursday, September 16, 2027');
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/bookings/new');
}

test('a member of the second picking group is blocked with the date their turn opens', async () => {
  const fixture = await createGroupWithProperty();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createAutumnRule(fixture, {
    pickingGroups: [
      buildPickingGroup(fixture.admin.userId, '2027-07-01', '2027-07-08'),
      buildPickingGroup(member.userId, '2027-07-08', '2027-07-15'),
    ],
    openAllAt: '2027-07-15T09:00',
  });

  await expectRefusal(member, 'Your turn opens on Jul 8, 2027 at 9:00 AM.');
});

test('with a cap of 7 and 5 nights held, 3 more are refused with the cap message', async () => {
  const fixture = await createGroupWithProperty();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createAutumnRule(fixture, { maxNightsPerPerson: 7 });
  await api.createBooking({
    auth: member.token,
    path: { groupId: fixture.group.id },
    body: {
      id: randomUUID(),
      propertyId: fixture.property.id,
      checkIn: '2027-10-01',
      checkOut: '2027-10-06',
      guests: 2,
    },
  });

  await expectRefusal(
    member,
    'Autumn allows 7 nights per person. You have booked 5 and have 2 left.',
  );
});

test('the server accepts the editor’s season and its copy for next year', async () => {
  const fixture = await createGroupWithProperty();
  await addMember(fixture, 'Per Lindqvist');
  await renderApp(`/seasons/new?propertyId=${fixture.property.id}`, { session: fixture.admin });
  await fillField('Season name', 'Summer 2028');
  await pressButton('Give each person a turn');
  await pressButton('Save');

  await pressButton('Copy to next year');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Summer 2029' })).toBeOnTheScreen();
});
