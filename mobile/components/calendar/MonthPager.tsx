import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthList, type MonthListProps } from '@/components/calendar/MonthList';
import { WeekdayRow } from '@/components/calendar/WeekdayRow';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { countMonths, listWeekStarts } from '@/utils/dates';
import { firstWeekday } from '@/utils/firstWeekday';

/** A month grid that pages with a swipe, fills its parent's width and fits the month's weeks. */
export function MonthPager(props: Omit<MonthListProps, 'width'>) {
  const { month, rowHeight } = props;
  const { width, onLayout } = useLayoutWidth();
  const jumpCount = useJumpCount(month);
  const height = listWeekStarts(month, firstWeekday).length * rowHeight;

  // The list caches its page width and draws only adjacent months, so a resize or a jump remounts
  // it. The width is 0 until it is measured, and while a browser hides the screen.
  return (
    <View onLayout={onLayout}>
      <WeekdayRow />
      <View style={[styles.viewport, { height }]}>
        {width > 0 && <MonthList key={`${width}:${jumpCount}`} width={width} {...props} />}
      </View>
    </View>
  );
}

/** Counts the times that `month` changed by more than one month. */
function useJumpCount(month: string): number {
  const [state, setState] = useState({ month, jumpCount: 0 });
  if (state.month !== month) {
    const isJump = Math.abs(countMonths(state.month, month)) > 1;
    setState({ month, jumpCount: state.jumpCount + (isJump ? 1 : 0) });
  }
  return state.jumpCount;
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
