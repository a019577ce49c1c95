import { type BookingDates, intersectsRange } from '@/utils/bookingDates';
import { addDays, countDays, DAYS_PER_WEEK } from '@/utils/dates';

/** The part of a booking's bar that lies in one week row. */
export type BarSegment<T> = {
  booking: T;
  weekIndex: number;
  /** Offsets from the row's leading edge, in days: 0.5 is the middle of the first column. */
  start: number;
  end: number;
  hasCheckIn: boolean;
  hasCheckOut: boolean;
};

const MIDDAY_OFFSET = 0.5;

/** Bars run from midday to midday, so two of them meet without overlap on a turnover day. */
export function layoutBarSegments<T extends BookingDates>(
  bookings: readonly T[],
  weekStarts: readonly string[],
): BarSegment<T>[] {
  const firstDate = weekStarts[0];
  const lastDate = addDays(firstDate, weekStarts.length * DAYS_PER_WEEK - 1);
  const bars = bookings
    .filter((booking) => intersectsRange(booking, firstDate, lastDate))
    .map((booking) => ({
      booking,
      start: countDays(firstDate, booking.checkIn) + MIDDAY_OFFSET,
      end: countDays(firstDate, booking.checkOut) + MIDDAY_OFFSET,
    }));

  return weekStarts.flatMap((_, weekIndex) => {
    const rowStart = weekIndex * DAYS_PER_WEEK;
    const rowEnd = rowStart + DAYS_PER_WEEK;
    return bars
      .filter(({ start, end }) => start < rowEnd && end > rowStart)
      .map(({ booking, start, end }) => ({
        booking,
        weekIndex,
        start: Math.max(start, rowStart) - rowStart,
        end: Math.min(end, rowEnd) - rowStart,
        hasCheckIn: start > rowStart,
        hasCheckOut: end < rowEnd,
      }));
  });
}
