import { useFocusEffect } from 'expo-router';
import {
  type FunctionComponent,
  memo,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { CalendarList, type DateData } from 'react-native-calendars';

import { VisibleMonthContext } from '@/components/calendar/useMonthPage';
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

const MemoizedCalendarList = memo(CalendarList);

const listTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  // A page that is not drawn yet prints an ISO date. `visibility` applies only in a browser.
  'stylesheet.calendar-list.main': { placeholderText: { opacity: 0, visibility: 'hidden' } },
};

/** Returns the month of the page that a day is on, which the library passes only in its `testID`. */
export function getPageMonth(testID = ''): string | undefined {
  return /\.item_(\d{4}-\d{2})\./.exec(testID)?.[1];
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
  // Deferred because every day renders again, with no visible change.
  const visibleMonth = useDeferredValue(month);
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
    <VisibleMonthContext value={visibleMonth}>
      <MemoizedCalendarList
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
    </VisibleMonthContext>
  );
}

const styles = StyleSheet.create({
  page: { paddingLeft: 0, paddingRight: 0 },
});
