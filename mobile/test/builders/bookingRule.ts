import type { BookingRuleDetail, PickingGroup } from '@/services/api/generated';

import { buildMember } from './member';
import { buildProperty } from './property';

export const PICKING_MEMBERS = [
  buildMember(),
  buildMember({ userId: 'user-2', displayName: 'Per Lindqvist', roles: [] }),
  buildMember({ userId: 'user-3', displayName: 'Elin Lindqvist', roles: [] }),
];

/** Builds the signed-in user's picking group, whose window is open at `TEST_NOW`. */
export function buildPickingGroup(overrides: Partial<PickingGroup> = {}): PickingGroup {
  return {
    id: 'picking-group-maja',
    name: 'The Bergs',
    order: 2,
    memberIds: [buildMember().userId],
    windowStart: '2027-06-28T09:00',
    windowEnd: '2027-07-04T21:00',
    windowStatus: 'open',
    ...overrides,
  };
}

/** Builds a winter in which Per has picked, the signed-in user is picking and Elin is next. */
export function buildBookingRule(overrides: Partial<BookingRuleDetail> = {}): BookingRuleDetail {
  return {
    id: 'rule-1',
    propertyId: buildProperty().id,
    name: 'Winter 2027–28',
    seasonStart: '2027-12-15',
    seasonEnd: '2028-03-15',
    maxNightsPerPerson: 7,
    openAllAt: '2027-07-12T09:00',
    openToAll: false,
    pickingGroups: [
      buildPickingGroup({
        id: 'picking-group-per',
        name: 'Per',
        order: 1,
        memberIds: ['user-2'],
        windowStart: '2027-06-21T09:00',
        windowEnd: '2027-06-27T21:00',
        windowStatus: 'closed',
      }),
      buildPickingGroup(),
      buildPickingGroup({
        id: 'picking-group-elin',
        name: 'Elin',
        order: 3,
        memberIds: ['user-3'],
        windowStart: '2027-07-05T09:00',
        windowEnd: '2027-07-11T21:00',
        windowStatus: 'upcoming',
      }),
    ],
    memberNights: [
      { userId: 'user-1', displayName: 'Maja Berg', nightCount: 5 },
      { userId: 'user-2', displayName: 'Per Lindqvist', nightCount: 7 },
    ],
    version: 1,
    ...overrides,
  };
}
