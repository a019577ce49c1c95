import type { MemberRoles } from '@/services/api/generated';
import type { BookingEntry } from '@/utils/bookingEntries';
import { isAdmin } from '@/utils/roles';

// These decide only which actions are shown; the server enforces the same rules.

export function canEditBooking(member: MemberRoles, booking: BookingEntry, today: string): boolean {
  if (booking.status === 'cancelled') return false;
  return isAdmin(member) || (booking.isOwn && booking.checkOut >= today);
}

export function canCancelBooking(
  member: MemberRoles,
  booking: BookingEntry,
  today: string,
): boolean {
  if (booking.status === 'cancelled') return false;
  return isAdmin(member) || (booking.isOwn && booking.checkIn >= today);
}
