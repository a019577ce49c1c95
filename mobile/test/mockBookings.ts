import type { Booking } from '@/services/api/generated';

import { mockApi } from './mockApi';

/** Answers `listBookings` and `getBooking` from `bookings`, and returns the spy of the former. */
export function mockBookings(...bookings: Booking[]) {
  mockApi('getBooking', ({ path }) => {
    const booking = bookings.find(({ id }) => id === path.bookingId);
    if (!booking) throw new Error(`mockBookings has no booking with ID ${path.bookingId}`);
    return booking;
  });
  return mockApi('listBookings', ({ query }) => ({
    items: bookings.filter(
      ({ status, checkIn, checkOut }) =>
        status === 'confirmed' && checkIn <= query.to && checkOut >= query.from,
    ),
  }));
}

/** Leaves every later `listBookings` request pending, so that a screen can show only its cache. */
export function suspendListBookings(): void {
  mockApi('listBookings', () => new Promise(() => {}));
}
