import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CalendarPeriod } from '@/components/calendar/useCalendarPeriod';
import { addMonths } from '@/utils/dates';
import { clampMonth } from '@/utils/monthRange';

const MIN_SWIPE_DISTANCE = 30;
const MAX_VERTICAL_DISTANCE = 15;

/** Changes the year when `children` are swiped horizontally. */
export function YearSwipeArea({
  period,
  children,
}: {
  period: CalendarPeriod;
  children: ReactNode;
}) {
  const { month, monthRange, setMonth } = period;
  const swipe = Gesture.Pan()
    .withTestId('year-swipe')
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted) return;
      setMonth(clampMonth(addMonths(month, translationX < 0 ? 12 : -12), monthRange));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
