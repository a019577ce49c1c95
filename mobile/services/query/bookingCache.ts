import type { QueryClient } from '@tanstack/react-query';

import type { Booking, ListBookingsResponse } from '@/services/api/generated';
import {
  getBookingQueryKey,
  listBookingsQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getYear } from '@/utils/dates';

/** Returns the `listBookings` parameters for one year, the unit in which bookings are cached. */
export function getYearRequest(groupId: string, year: number) {
  return { path: { groupId }, query: { from: `${year}-01-01`, to: `${year}-12-31` } };
}

function getAllYearsFilter(groupId: string) {
  return { queryKey: [{ _id: 'listBookings', path: { groupId } }] };
}

export function findCachedBooking(
  queryClient: QueryClient,
  groupId: string,
  bookingId: string,
): Booking | undefined {
  return queryClient
    .getQueriesData<ListBookingsResponse>(getAllYearsFilter(groupId))
    .flatMap(([, data]) => data?.items ?? [])
    .find(({ id }) => id === bookingId);
}

/** Writes a saved or cancelled booking into every cached query that it affects. */
export function writeCachedBooking(queryClient: QueryClient, groupId: string, booking: Booking) {
  queryClient.setQueryData(getBookingQueryKey({ path: { bookingId: booking.id } }), booking);
  queryClient.setQueriesData<ListBookingsResponse>(
    getAllYearsFilter(groupId),
    (data) => data && { items: data.items.filter(({ id }) => id !== booking.id) },
  );
  if (booking.status === 'cancelled') return;

  for (let year = getYear(booking.checkIn); year <= getYear(booking.checkOut); year++) {
    queryClient.setQueryData<ListBookingsResponse>(
      listBookingsQueryKey(getYearRequest(groupId, year)),
      (data) => data && { items: [...data.items, booking] },
    );
  }
}
