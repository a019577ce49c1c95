import { countDays, getMonth } from '@/utils/dates';

export type BookingDates = { checkIn: string; checkOut: string };

export function countNights({ checkIn, checkOut }: BookingDates): number {
  return countDays(checkIn, checkOut);
}

/** A night is named by the date on which it starts, so the `checkOut` date is not included. */
export function includesNight({ checkIn, checkOut }: BookingDates, date: string): boolean {
  return checkIn <= date && date < checkOut;
}

/** Reports whether any day from `checkIn` through `checkOut` is in the inclusive date range. */
export function intersectsRange(
  { checkIn, checkOut }: BookingDates,
  firstDate: string,
  lastDate: string,
): boolean {
  return checkIn <= lastDate && checkOut >= firstDate;
}

export function intersectsMonth({ checkIn, checkOut }: BookingDates, month: string): boolean {
  return getMonth(checkIn) <= month && getMonth(checkOut) >= month;
}
