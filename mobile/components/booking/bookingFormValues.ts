import { hashKey } from '@tanstack/react-query';

import type { Booking, BookingInput } from '@/services/api/generated';

/**
 * `checkIn` and `checkOut` are empty strings until they are selected. `extras` is absent until a
 * quantity is changed.
 */
export type BookingFormValues = BookingInput & Required<Omit<BookingInput, 'extras'>>;

export function createFormValues(
  initialValues: Pick<BookingFormValues, 'propertyId' | 'userId' | 'checkIn'>,
): BookingFormValues {
  return { ...initialValues, checkOut: '', guests: 1, note: '' };
}

export function toFormValues(booking: Booking): BookingFormValues {
  const { propertyId, userId, checkIn, checkOut, guests, note } = booking;
  return { propertyId, userId, checkIn, checkOut, guests, note };
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}

export function matchesBooking(values: BookingFormValues, booking: Booking): boolean {
  const extras = booking.estimate?.extras.map(({ extraId, qty }) => ({ extraId, qty })) ?? [];
  return isDeepEqual(
    { ...values, extras: values.extras ?? [] },
    { ...toFormValues(booking), extras },
  );
}

/** Returns the values of `latestBooking` with every edit that `values` makes to `baseBooking`. */
export function rebaseFormValues(
  values: BookingFormValues,
  baseBooking: Booking,
  latestBooking: Booking,
): BookingFormValues {
  const baseValues: Record<string, unknown> = toFormValues(baseBooking);
  const edits = Object.entries(values).filter(
    ([name, value]) => !isDeepEqual(value, baseValues[name]),
  );
  // The dates are one edit, because a mix of two ranges is a range that nobody selected.
  const hasEditedDates = edits.some(([name]) => name === 'checkIn' || name === 'checkOut');
  const { checkIn, checkOut } = hasEditedDates ? values : latestBooking;
  return { ...toFormValues(latestBooking), ...Object.fromEntries(edits), checkIn, checkOut };
}
