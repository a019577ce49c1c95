import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBookingEntries } from '@/hooks/useBookingEntries';
import { useBooking } from '@/hooks/useBookings';
import { useProperties } from '@/hooks/useProperties';
import type { BookingEntry } from '@/utils/bookingEntries';

type BookingLoaderProps = {
  bookingId: string;
  /** The header's title while there is no booking to show. */
  title: string;
  children: (booking: BookingEntry) => ReactNode;
};

/** Renders the screen of one booking, or else its loading, error or missing state. */
export function BookingLoader({ bookingId, title, children }: BookingLoaderProps) {
  const bookingQuery = useBooking(bookingId);
  const propertiesQuery = useProperties();
  const booking = useBookingEntries(
    bookingQuery.data && [bookingQuery.data],
    propertiesQuery.data ?? [],
  ).at(0);

  if (booking && !bookingQuery.isMissing) return children(booking);

  // When both queries have data, the booking belongs to a group other than the selected one.
  return (
    <Screen header={<ScreenHeader title={title} fallbackHref="/calendar" />}>
      {bookingQuery.isMissing ? (
        <MissingBooking />
      ) : (
        <QueryView<unknown> query={bookingQuery.data ? propertiesQuery : bookingQuery}>
          {() => <MissingBooking />}
        </QueryView>
      )}
    </Screen>
  );
}

function MissingBooking() {
  return (
    <EmptyState
      icon="calendar"
      title="This stay isn’t on your family’s calendar"
      action={{ label: 'Open the calendar', onPress: () => router.dismissTo('/calendar') }}
    />
  );
}
