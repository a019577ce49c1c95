import { layoutBarSegments } from '@/utils/barSegments';
import type { BookingDates } from '@/utils/bookingDates';
import { addMonths, getFirstDate } from '@/utils/dates';

type NightPathLayout = { month: string; weekStarts: readonly string[]; rowHeight: number };

/**
 * Returns SVG path data with one horizontal line per run of booked nights in `month`. The x unit is
 * one day, and y is the top of the week's row.
 */
export function buildNightPath(
  bookings: readonly BookingDates[],
  { month, weekStarts, rowHeight }: NightPathLayout,
): string {
  const monthStart = getFirstDate(month);
  const nextMonthStart = getFirstDate(addMonths(month, 1));
  const clippedBookings = bookings
    .map(({ checkIn, checkOut }) => ({
      checkIn: checkIn < monthStart ? monthStart : checkIn,
      checkOut: checkOut > nextMonthStart ? nextMonthStart : checkOut,
    }))
    .filter(({ checkIn, checkOut }) => checkIn < checkOut);

  return layoutBarSegments(clippedBookings, weekStarts)
    .filter(({ end }) => end >= 1)
    .map(
      ({ weekIndex, start, end }) =>
        `M${Math.floor(start)} ${weekIndex * rowHeight}H${Math.floor(end)}`,
    )
    .join('');
}
