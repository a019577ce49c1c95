import { useMemo } from 'react';

import { MonthDay } from '@/components/calendar/MonthDay';
import { getRowHeight } from '@/components/calendar/monthMetrics';
import { MonthOverlay } from '@/components/calendar/MonthOverlay';
import { MonthPager } from '@/components/calendar/MonthPager';
import {
  MonthViewContext,
  type MonthViewData,
  VisibleMonthContext,
} from '@/components/calendar/MonthViewContext';
import { getMonthRange } from '@/utils/monthRange';

type MonthViewProps = MonthViewData & {
  month: string;
  onMonthChange: (month: string) => void;
};

export function MonthView({
  month,
  onMonthChange,
  bookings,
  properties,
  today,
  onDayPress,
}: MonthViewProps) {
  const data = useMemo(
    () => ({ bookings, properties, today, onDayPress }),
    [bookings, properties, today, onDayPress],
  );

  return (
    <MonthViewContext value={data}>
      <VisibleMonthContext value={month}>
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
      </VisibleMonthContext>
    </MonthViewContext>
  );
}
