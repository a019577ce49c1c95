import { useMemo } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Booking, Property } from '@/services/api/generated';
import { type BookingEntry, toBookingEntries } from '@/utils/bookingEntries';

/** Returns the bookings at `properties` for display, and none while `bookings` is loading. */
export function useBookingEntries(
  bookings: Booking[] | undefined,
  properties: Property[],
): BookingEntry[] {
  const userId = useCurrentUser().id;
  return useMemo(
    () => toBookingEntries(bookings ?? [], properties, userId),
    [bookings, properties, userId],
  );
}
