import { router } from 'expo-router';

import { BookingCard } from '@/components/booking/BookingCard';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBookingEntries } from '@/hooks/useBookingEntries';
import { useBookings } from '@/hooks/useBookings';
import { useProperties } from '@/hooks/useProperties';
import { useToday } from '@/hooks/useToday';
import type { Property } from '@/services/api/generated';
import type { BookingEntry } from '@/utils/bookingEntries';
import { countDays, getYear } from '@/utils/dates';
import { formatDateRange } from '@/utils/formatDate';

const MAX_BOOKING_COUNT = 3;

/** Indexed by the number of days until check-in. */
const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

export function UpcomingBookings() {
  return (
    <QueryView query={useProperties()}>
      {(properties) => properties.length > 0 && <UpcomingSection properties={properties} />}
    </QueryView>
  );
}

function UpcomingSection({ properties }: { properties: Property[] }) {
  const today = useToday(properties[0]);
  const query = useBookings(getYear(today), today);
  const bookings = useBookingEntries(query.data, properties)
    .filter(({ checkIn }) => checkIn >= today)
    .slice(0, MAX_BOOKING_COUNT);

  return (
    <>
      <SectionHeader
        title="Upcoming stays"
        action={{
          label: 'Calendar',
          accessibilityLabel: 'Open the calendar',
          onPress: () => router.navigate('/calendar'),
        }}
      />
      <QueryView query={query}>
        {() => <UpcomingList bookings={bookings} today={today} />}
      </QueryView>
    </>
  );
}

function UpcomingList({ bookings, today }: { bookings: BookingEntry[]; today: string }) {
  if (bookings.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="calendar"
          title="No upcoming stays"
          action={{ label: 'Book a stay', onPress: () => router.push('/bookings/new') }}
        />
      </Card>
    );
  }
  return bookings.map((booking) => {
    const { checkIn, checkOut } = booking;
    const withYear = getYear(checkIn) !== getYear(today);
    return (
      <BookingCard
        key={booking.id}
        booking={booking}
        titleSuffix={RELATIVE_DAY_NAMES.at(countDays(today, checkIn))}
        details={[formatDateRange(checkIn, checkOut, { withYear })]}
      />
    );
  });
}
