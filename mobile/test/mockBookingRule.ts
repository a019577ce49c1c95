import type { BookingRuleDetail } from '@/services/api/generated';

import { buildBookingRule, PICKING_MEMBERS } from './builders/bookingRule';
import { mockApi } from './mockApi';

/** Gives the group one rule, and the members that it names. */
export function mockBookingRule(overrides: Partial<BookingRuleDetail> = {}): void {
  const rule = buildBookingRule(overrides);
  mockApi('listMembers', { items: PICKING_MEMBERS });
  mockApi('listBookingRules', { items: [rule] });
  mockApi('getBookingRule', rule);
}
