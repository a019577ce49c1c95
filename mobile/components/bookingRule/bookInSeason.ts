import { router } from 'expo-router';

import type { BookingRule } from '@/services/api/generated';
import { getMonth } from '@/utils/dates';

/** Opens the booking form at the first month of the season that can still be booked. */
export function bookInSeason({ propertyId, seasonStart }: BookingRule, today: string): void {
  const month = getMonth(seasonStart > today ? seasonStart : today);
  router.push({ pathname: '/bookings/new', params: { propertyId, month } });
}
