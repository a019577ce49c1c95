import type { Booking } from '@/services/api/generated';

import { buildProperty } from './property';
import { buildUser } from './user';

/** Builds a booking of the signed-in user that starts the day after `TEST_DATE`. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    propertyId: buildProperty().id,
    userId: buildUser().id,
    userDisplayName: buildUser().displayName,
    checkIn: '2027-07-03',
    checkOut: '2027-07-07',
    guests: 2,
    note: '',
    status: 'confirmed',
    version: 1,
    ...overrides,
  };
}

export function buildOtherMemberBooking(overrides: Partial<Booking> = {}): Booking {
  return buildBooking({
    id: 'booking-2',
    userId: 'user-2',
    userDisplayName: 'Jonas Lindqvist',
    checkIn: '2027-07-07',
    checkOut: '2027-07-09',
    ...overrides,
  });
}
