import { memo } from 'react';

import { BookingBar } from '@/components/calendar/BookingBar';
import { getBarHeight, getLaneOffset, getRowHeight } from '@/components/calendar/monthMetrics';
import { useMonthViewData } from '@/components/calendar/MonthViewContext';
import { layoutBarSegments } from '@/utils/barSegments';
import { listWeekStarts } from '@/utils/dates';
import { firstWeekday } from '@/utils/firstWeekday';

export const MonthBars = memo(function MonthBars({ month }: { month: string }) {
  const { bookings, properties } = useMonthViewData();
  const laneCount = properties.length;

  return layoutBarSegments(bookings, listWeekStarts(month, firstWeekday)).map((segment) => {
    const { booking, weekIndex } = segment;
    const laneIndex = properties.findIndex(({ id }) => id === booking.propertyId);
    return (
      <BookingBar
        key={`${booking.id}:${weekIndex}`}
        segment={segment}
        top={weekIndex * getRowHeight(laneCount) + getLaneOffset(laneIndex, laneCount)}
        height={getBarHeight(laneCount)}
      />
    );
  });
});
