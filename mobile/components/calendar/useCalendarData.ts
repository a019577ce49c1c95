import { useMemo } from 'react';

import { toSeasonMarks } from '@/components/calendar/seasonMarks';
import { useBookingEntries } from '@/hooks/useBookingEntries';
import { useBookingRules } from '@/hooks/useBookingRules';
import { useBookings } from '@/hooks/useBookings';
import type { Booking, Property } from '@/services/api/generated';
import { usePropertyFilterStore } from '@/stores/propertyFilter';
import { intersectsRange } from '@/utils/bookingDates';

export type CalendarData = ReturnType<typeof useCalendarData>;

/** Loads the seasons and the bookings around `year`, and applies the property filter. */
export function useCalendarData(properties: Property[], year: number, today: string) {
  const query = useBookings(year, today);
  const { data: rules } = useBookingRules();
  const hiddenPropertyIds = usePropertyFilterStore((state) => state.hiddenPropertyIds);

  const listedProperties = useMemo(
    () => properties.filter((property) => isListed(property, query.data ?? [], year)),
    [properties, query.data, year],
  );
  const visibleProperties = useMemo(
    () => listedProperties.filter(({ id }) => !hiddenPropertyIds.includes(id)),
    [listedProperties, hiddenPropertyIds],
  );
  const bookings = useBookingEntries(query.data, visibleProperties);
  const seasons = useMemo(
    () => toSeasonMarks(rules ?? [], visibleProperties),
    [rules, visibleProperties],
  );

  return { query, listedProperties, visibleProperties, bookings, seasons };
}

/** An archived property is listed only in the years in which it has bookings. */
function isListed(property: Property, bookings: Booking[], year: number): boolean {
  return (
    !property.archived ||
    bookings.some(
      (booking) =>
        booking.propertyId === property.id &&
        intersectsRange(booking, `${year}-01-01`, `${year}-12-31`),
    )
  );
}
