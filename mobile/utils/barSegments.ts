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
  return weekStarts.flatMap((weekStart, weekIndex) => {
    const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
    return bookings
      .filter((booking) => intersectsRange(booking, weekStart, weekEnd))
      .map((booking) => ({
        booking,
        weekIndex,
        start: Math.max(countDays(weekStart, booking.checkIn) + MIDDAY_OFFSET, 0),
        end: Math.min(countDays(weekStart, booking.checkOut) + MIDDAY_OFFSET, DAYS_PER_WEEK),
        hasCheckIn: booking.checkIn >= weekStart,
        hasCheckOut: booking.checkOut <= weekEnd,
      }));
  });
}
