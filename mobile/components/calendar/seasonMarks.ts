import type { BookingRule, Property } from '@/services/api/generated';
import type { BookingDates } from '@/utils/bookingDates';
import { addDays } from '@/utils/dates';

/** A season with the dates of a booking that holds all its nights, so that it is laid out as one. */
export type SeasonMark = BookingDates & { rule: BookingRule; property: Property };

/** A season is a pale band of its property's color, behind that property's bookings. */
export const SEASON_MARK_OPACITY = { light: 0.14, dark: 0.28 } as const;

/** Omits rules whose property is not in `properties`. */
export function toSeasonMarks(rules: BookingRule[], properties: Property[]): SeasonMark[] {
  return properties.flatMap((property) =>
    rules
      .filter(({ propertyId }) => propertyId === property.id)
      .map((rule) => ({
        rule,
        property,
        checkIn: rule.seasonStart,
        checkOut: addDays(rule.seasonEnd, 1),
      })),
  );
}
