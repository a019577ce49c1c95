import type { BookingDates } from '@/utils/bookingDates';

export type DateField = keyof BookingDates;

/**
 * Returns `selection` with `activeField` set to `date`. Without an active field, or when the range
 * would have no night, `date` starts a new selection. An empty string is a date not yet selected.
 */
export function selectDate(
  selection: BookingDates,
  activeField: DateField | null,
  date: string,
): BookingDates {
  const { checkIn, checkOut } = selection;
  if (activeField === 'checkOut' && checkIn && date > checkIn) return { checkIn, checkOut: date };
  if (activeField === 'checkIn' && date < checkOut) return { checkIn: date, checkOut };
  return { checkIn: date, checkOut: '' };
}
