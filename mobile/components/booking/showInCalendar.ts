import { router } from 'expo-router';

import type { Booking } from '@/services/api/generated';
import { setPropertyVisible } from '@/stores/propertyFilter';
import { getMonth } from '@/utils/dates';

/** Returns to the Calendar tab with the month and the property of `booking` on screen. */
export function showInCalendar(booking: Booking): void {
  setPropertyVisible(booking.propertyId, true);
  router.dismissTo({ pathname: '/calendar', params: { month: getMonth(booking.checkIn) } });
}
