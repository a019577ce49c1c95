import { createContext, use } from 'react';

import type { Property } from '@/services/api/generated';
import type { BookingEntry } from '@/utils/bookingEntries';

export type MonthViewData = {
  bookings: BookingEntry[];
  /** One lane each, in this order. */
  properties: Property[];
  today: string;
  onDayPress: (date: string) => void;
};

// react-native-calendars instantiates days and overlays itself and passes them no custom props.
export const MonthViewContext = createContext<MonthViewData | null>(null);

// Separate from `MonthViewContext` so that a swipe does not render every day again.
export const VisibleMonthContext = createContext('');

export function useMonthViewData(): MonthViewData {
  const data = use(MonthViewContext);
  if (!data) throw new Error('useMonthViewData requires a MonthViewContext provider');
  return data;
}
