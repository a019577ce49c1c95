import {
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import { getErrorStatus } from '@/services/api/errors';
import type { Booking, ListBookingsResponse } from '@/services/api/generated';
import {
  cancelBookingMutation,
  createBookingMutation,
  getBookingOptions,
  listBookingsOptions,
  updateBookingMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import {
  findCachedBooking,
  getYearRequest,
  writeCachedBooking,
} from '@/services/query/bookingCache';
import { invalidateOperations } from '@/services/query/invalidate';
import { BOOKING_QUERIES } from '@/services/realtime/invalidations';
import { getYear } from '@/utils/dates';

/**
 * Lists the bookings of `year` and of both adjacent years by check-in, so that paging into another
 * year never waits. The loading and error state is that of `year`.
 */
export function useBookings(year: number, today: string) {
  const group = useCurrentGroup();
  return useQueries({
    queries: [year, year + 1, year - 1].map((queryYear) => ({
      ...listBookingsOptions(getYearRequest(group.id, queryYear)),
      // The stored cache is read and written whole, so older years are left out of it.
      meta: { persist: queryYear >= getYear(today) - 1 },
    })),
    combine: combineYears,
  });
}

function combineYears(results: UseQueryResult<ListBookingsResponse>[]) {
  const { data, error, fetchStatus, refetch } = results[0];
  // A booking over New Year is in the lists of both years.
  const bookingsById = new Map(
    results.flatMap((result) => result.data?.items ?? []).map((booking) => [booking.id, booking]),
  );
  const bookings = [...bookingsById.values()].sort(compareByCheckIn);
  return { data: data && bookings, error, fetchStatus, refetch };
}

function compareByCheckIn(first: Booking, second: Booking): number {
  if (first.checkIn === second.checkIn) return 0;
  return first.checkIn < second.checkIn ? -1 : 1;
}

/** Reads one booking. The copy in a cached year stands in while loading and when offline. */
export function useBooking(bookingId: string) {
  const group = useCurrentGroup();
  const queryClient = useQueryClient();
  const { data, error, fetchStatus, refetch } = useQuery(
    getBookingOptions({ path: { bookingId } }),
  );

  const listedBooking = findCachedBooking(queryClient, group.id, bookingId);
  const isListNewer = listedBooking !== undefined && listedBooking.version > (data?.version ?? -1);
  const isMissing = getErrorStatus(error) === 404;
  return { data: isListNewer ? listedBooking : data, isMissing, error, fetchStatus, refetch };
}

export function useCreateBooking() {
  return useMutation({ ...createBookingMutation(), onSuccess: useStoreBooking() });
}

export function useUpdateBooking() {
  return useMutation({ ...updateBookingMutation(), onSuccess: useStoreBooking() });
}

export function useCancelBooking() {
  return useMutation({ ...cancelBookingMutation(), onSuccess: useStoreBooking() });
}

/** Unlike `meta.invalidates`, this lets a mutation resolve without waiting for the refetch. */
function useStoreBooking() {
  const group = useCurrentGroup();
  const queryClient = useQueryClient();
  return (booking: Booking) => {
    writeCachedBooking(queryClient, group.id, booking);
    void invalidateOperations(queryClient, BOOKING_QUERIES);
  };
}
