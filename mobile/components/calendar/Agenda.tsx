import { BookingCard } from '@/components/booking/BookingCard';
import type { CalendarData } from '@/components/calendar/useCalendarData';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countNights, intersectsMonth } from '@/utils/bookingDates';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange, formatMonthName } from '@/utils/formatDate';

type AgendaProps = { month: string; data: CalendarData };

/** Lists the bookings of `month` as full-size targets. */
export function Agenda({ month, data }: AgendaProps) {
  return (
    <>
      <SectionHeader title={`Stays in ${formatMonthName(month)}`} />
      <QueryView query={data.query}>{() => <AgendaList month={month} data={data} />}</QueryView>
    </>
  );
}

function AgendaList({ month, data }: AgendaProps) {
  const bookings = data.bookings.filter((booking) => intersectsMonth(booking, month));

  if (data.visibleProperties.length === 0 && data.listedProperties.length > 0) {
    return <EmptyState icon="home" title="Choose a property above to see its stays" />;
  }
  if (bookings.length === 0) {
    return <EmptyState icon="calendar" title="No stays yet — tap a day to book" />;
  }
  return bookings.map((booking) => (
    <BookingCard
      key={booking.id}
      booking={booking}
      details={[
        formatDateRange(booking.checkIn, booking.checkOut),
        formatCount(countNights(booking), 'night'),
      ]}
    />
  ));
}
