import { useMemo } from 'react';

import { MonthDay } from '@/components/calendar/MonthDay';
import { getRowHeight } from '@/components/calendar/monthMetrics';
import { MonthOverlay } from '@/components/calendar/MonthOverlay';
import { MonthPager } from '@/components/calendar/MonthPager';
import { MonthViewContext, type MonthViewData } from '@/components/calendar/MonthViewContext';
import { useTheme } from '@/theme';
import { getMonthRange } from '@/utils/monthRange';

type MonthViewProps = Omit<MonthViewData, 'colors'> & {
  month: string;
  onMonthChange: (month: string) => void;
};

export function MonthView({
  month,
  onMonthChange,
  bookings,
  properties,
  seasons,
  today,
  onDayPress,
}: MonthViewProps) {
  const { colors } = useTheme();
  const data = useMemo(
    () => ({ bookings, properties, seasons, today, colors, onDayPress }),
    [bookings, properties, seasons, today, colors, onDayPress],
  );

  return (
    <MonthViewContext value={data}>
      <MonthPager
        testID="month-view"
        month={month}
        monthRange={getMonthRange(today)}
        onMonthChange={onMonthChange}
        rowHeight={getRowHeight(properties.length)}
        dayComponent={MonthDay}
        overlayComponent={MonthOverlay}
        hideExtraDays={false}
      />
    </MonthViewContext>
  );
}
