import type { Booking, Property } from '@/services/api/generated';
import { formatDateRange } from '@/utils/formatDate';

/** A booking joined with what is needed to display it. */
export type BookingEntry = Booking & { property: Property; isOwn: boolean };

/** Omits bookings whose property is not in `properties`. */
export function toBookingEntries(
  bookings: readonly Booking[],
  properties: readonly Property[],
  currentUserId: string,
): BookingEntry[] {
  return bookings.flatMap((booking) => {
    const property = properties.find(({ id }) => id === booking.propertyId);
    return property ? [{ ...booking, property, isOwn: booking.userId === currentUserId }] : [];
  });
}

export function getOwnerLabel(booking: BookingEntry): string {
  return booking.isOwn ? 'You' : booking.userDisplayName;
}

/** "You, Lake House, Jul 3 – 7". */
export function describeBooking(booking: BookingEntry): string {
  const dates = formatDateRange(booking.checkIn, booking.checkOut);
  return `${getOwnerLabel(booking)}, ${booking.property.name}, ${dates}`;
}
