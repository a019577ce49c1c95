import type { Booking, Property } from '@/services/api/generated';
import { includesNight } from '@/utils/bookingDates';

/** Returns the first active property that is free on the night of `date`, or else the first. */
export function findDefaultProperty(
  properties: readonly Property[],
  bookings: readonly Booking[],
  date: string,
): Property | undefined {
  const activeProperties = properties.filter(({ archived }) => !archived);
  const bookedPropertyIds = bookings
    .filter((booking) => includesNight(booking, date))
    .map(({ propertyId }) => propertyId);
  return activeProperties.find(({ id }) => !bookedPropertyIds.includes(id)) ?? activeProperties[0];
}
