import { createContext, use } from 'react';

import type { SeasonMark } from '@/components/calendar/seasonMarks';
import type { Property } from '@/services/api/generated';
import type { Colors } from '@/theme';
import type { BookingEntry } from '@/utils/bookingEntries';

export type MonthViewData = {
  bookings: BookingEntry[];
  /** One lane each, in this order. */
  properties: Property[];
  seasons: SeasonMark[];
  today: string;
  /** Passed down so that a hundred days and bars do not each subscribe to the theme. */
  colors: Colors;
  onDayPress: (date: string) => void;
};

// react-native-calendars instantiates days and overlays itself and passes them no custom props.
export const MonthViewContext = createContext<MonthViewData | null>(null);

export function useMonthViewData(): MonthViewData {
  const data = use(MonthViewContext);
  if (!data) throw new Error('useMonthViewData requires a MonthViewContext provider');
  return data;
}
