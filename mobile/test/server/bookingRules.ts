import * as api from '@/services/api/generated';

import { addMember, createBooking, createGroupWithProperty, type Account } from './builders';

type PropertyFixture = { admin: Account; property: api.Property };

/** Gives the admin July 1 to 8, and then `member` July 8 to 15, to pick September and October. */
export async function createGroupWithTurns() {
  const fixture = await createGroupWithProperty();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createAutumnRule(fixture, {
    pickingGroups: [
      buildPickingGroup(fixture.admin, '2027-07-01T09:00', '2027-07-08T09:00'),
      buildPickingGroup(member, '2027-07-08T09:00', '2027-07-15T09:00'),
    ],
    openAllAt: '2027-07-15T09:00',
  });
  return { ...fixture, member };
}

/** Caps September and October at 7 nights, of which `member` holds 5. */
export async function createGroupWithCap() {
  const fixture = await createGroupWithProperty();
  const member = await addMember(fixture, 'Per Lindqvist');
  await createAutumnRule(fixture, { maxNightsPerPerson: 7 });
  await createBooking(fixture, member, { checkIn: '2027-10-10', checkOut: '2027-10-15' });
  return { ...fixture, member };
}

async function createAutumnRule(
  { admin, property }: PropertyFixture,
  rule: Partial<api.BookingRuleInput>,
) {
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

function buildPickingGroup({ userId }: Account, windowStart: string, windowEnd: string) {
  return { name: 'Household', memberIds: [userId], windowStart, windowEnd };
}
