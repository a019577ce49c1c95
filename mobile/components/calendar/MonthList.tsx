import { useFocusEffect } from 'expo-router';
import { type FunctionComponent, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CalendarList, type DateData } from 'react-native-calendars';

import { countMonths, getFirstDate, getMonth } from '@/utils/dates';
import { firstWeekday } from '@/utils/firstWeekday';
import type { MonthRange } from '@/utils/monthRange';

export type DayComponentProps = { date?: DateData; testID?: string };

/** `current` is the first date of the page's month. */
export type OverlayComponentProps = { current: string };

export type MonthListProps = {
  month: string;
  monthRange: MonthRange;
  /** Must be referentially stable, or every page renders again. */
  onMonthChange: (month: string) => void;
  width: number;
  rowHeight: number;
  dayComponent: FunctionComponent<DayComponentProps>;
  /** Rendered once per page, before its days; it must position itself absolutely. */
  overlayComponent?: FunctionComponent<OverlayComponentProps>;
  hideExtraDays: boolean;
  testID: string;
};

const listTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  // A page that is not drawn yet prints an ISO date. `visibility` applies only in a browser.
  'stylesheet.calendar-list.main': { placeholderText: { opacity: 0, visibility: 'hidden' } },
};

/**
 * Reports whether a day only completes a week on another month's page, which its `testID` names.
 * The library's `state` prop omits this for the device's current date.
 */
export function isOnAdjacentPage(date: string, testID = ''): boolean {
  return !testID.includes(`.item_${getMonth(date)}.`);
}

function EmptyOverlay() {
  return null;
}

/** Adapts the uncontrolled `CalendarList` to a controlled `month`. */
export function MonthList({
  month,
  monthRange,
  onMonthChange,
  width,
  rowHeight,
  overlayComponent = EmptyOverlay,
  ...listProps
}: MonthListProps) {
  const listRef = useRef<{ scrollToMonth: (date: string) => void }>(null);
  const scrolledMonthRef = useRef(month);
  // Changing `current` or the ranges after mount makes the list skip months.
  const [initialProps] = useState(() => ({
    current: getFirstDate(month),
    // One spare page, because `scrollToMonth` ignores a target at offset 0.
    pastScrollRange: Math.max(countMonths(monthRange.firstMonth, month), 0) + 1,
    futureScrollRange: Math.max(countMonths(month, monthRange.lastMonth), 0),
  }));

  useFocusEffect(
    useCallback(() => {
      if (scrolledMonthRef.current === month) return;
      scrolledMonthRef.current = month;
      listRef.current?.scrollToMonth(getFirstDate(month));
    }, [month]),
  );

  const handleMonthChange = useCallback(
    ({ dateString }: DateData) => {
      scrolledMonthRef.current = getMonth(dateString);
      onMonthChange(getMonth(dateString));
    },
    [onMonthChange],
  );

  return (
    <CalendarList
      ref={listRef}
      horizontal
      pagingEnabled
      keyboardShouldPersistTaps="handled"
      calendarWidth={width}
      calendarHeight={rowHeight}
      calendarStyle={styles.page}
      customHeader={overlayComponent}
      firstDay={firstWeekday}
      theme={listTheme}
      onMonthChange={handleMonthChange}
      {...initialProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  page: { paddingLeft: 0, paddingRight: 0 },
});
