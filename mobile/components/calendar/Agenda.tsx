import { memo, useDeferredValue } from 'react';

import { BookingCard } from '@/components/booking/BookingCard';
import type { CalendarData } from '@/components/calendar/useCalendarData';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countNights, intersectsMonth } from '@/utils/bookingDates';
import type { BookingEntry } from '@/utils/bookingEntries';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange, formatMonthName } from '@/utils/formatDate';

/** Lists the bookings of `month` as full-size targets. */
export function Agenda({ month, data }: { month: string; data: CalendarData }) {
  // Deferred so that a long list does not delay the frame in which the month changes.
  const deferredMonth = useDeferredValue(month);
  const isFilterEmpty = data.visibleProperties.length === 0 && data.listedProperties.length > 0;

  if (isFilterEmpty)
    return <AgendaHint icon="home" text="Choose a property above to see its stays" />;
  return (
    <>
      <SectionHeader title={`Stays in ${formatMonthName(deferredMonth)}`} />
      <QueryView query={data.query}>
        {() => <AgendaList month={deferredMonth} bookings={data.bookings} />}
      </QueryView>
    </>
  );
}

type AgendaListProps = { month: string; bookings: BookingEntry[] };

const AgendaList = memo(function AgendaList({ month, bookings }: AgendaListProps) {
  const monthBookings = bookings.filter((booking) => intersectsMonth(booking, month));

  if (monthBookings.length === 0) {
    return <AgendaHint icon="calendar" text="No stays yet — tap a day to book" />;
  }
  return monthBookings.map((booking) => (
    <BookingCard
      key={booking.id}
      booking={booking}
      details={[
        formatDateRange(booking.checkIn, booking.checkOut),
        formatCount(countNights(booking), 'night'),
      ]}
    />
  ));
});

/** One row high, so that it is on screen below a month of six weeks. */
function AgendaHint({ icon, text }: { icon: IconName; text: string }) {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} size={36} />} title={text} />
    </ListCard>
  );
}
