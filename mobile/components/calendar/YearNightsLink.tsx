import { CalendarLinkRow } from '@/components/calendar/CalendarLinkRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Booking } from '@/services/api/generated';
import { countYearNights, sumNights } from '@/utils/memberNights';

export function YearNightsLink({ year, bookings }: { year: number; bookings: Booking[] }) {
  const userId = useCurrentUser().id;
  const memberNights = countYearNights(bookings, year);
  const totalCount = sumNights(memberNights);
  return (
    <CalendarLinkRow
      title={`Your nights in ${year}`}
      detail={
        totalCount ? `${sumNights(memberNights, [userId])} of ${totalCount} booked` : 'None booked'
      }
      href={`/nights/${year}`}
    />
  );
}
