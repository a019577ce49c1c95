import { useQuery } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import { type BookingQuoteInput, quoteBooking } from '@/services/api/generated';

export type BookingQuoteQuery = ReturnType<typeof useBookingQuote>;

/** The fields that decide whether a booking is allowed. */
export const AVAILABILITY_FIELDS = ['propertyId', 'userId', 'checkIn', 'checkOut'] as const;

/** Asks the server what saving `body` would do. Booking events refetch it. */
export function useBookingQuote(body: BookingQuoteInput, { enabled }: { enabled: boolean }) {
  const path = { groupId: useCurrentGroup().id };
  // The operation is a POST, for which the generator emits no query options.
  return useQuery({
    queryKey: [{ _id: 'quoteBooking', path, body }] as const,
    queryFn: async ({ signal }) => (await quoteBooking({ path, body, signal })).data,
    enabled,
    staleTime: 0,
    gcTime: 0,
    // The previous quote stays on screen only while its verdict on availability still applies.
    placeholderData: (previousQuote, previousQuery) =>
      AVAILABILITY_FIELDS.every((field) => previousQuery?.queryKey[0].body[field] === body[field])
        ? previousQuote
        : undefined,
  });
}
