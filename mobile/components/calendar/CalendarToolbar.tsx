import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PeriodArrows } from '@/components/calendar/PeriodArrows';
import { PeriodTitle } from '@/components/calendar/PeriodTitle';
import type { CalendarPeriod } from '@/components/calendar/useCalendarPeriod';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { spacing } from '@/theme';
import { getMonth, getYear } from '@/utils/dates';
import { hasMouse } from '@/utils/pointer';

type CalendarToolbarProps = {
  period: CalendarPeriod;
  onAdd: () => void;
  /** The second row. */
  children: ReactNode;
};

const MODE_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

/** Below this width at the default text size, Today moves to the second row. */
const FULL_TITLE_ROW_WIDTH = 390;

export function CalendarToolbar({ period, onAdd, children }: CalendarToolbarProps) {
  const { today, mode, month, monthRange, setMode, setMonth } = period;
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const hasRoomForToday = width / fontScale >= FULL_TITLE_ROW_WIDTH;
  const showsToday =
    mode === 'year' ? getYear(month) === getYear(today) : month === getMonth(today);

  const todayButton = !showsToday && (
    <Button variant="link" label="Today" onPress={() => setMonth(getMonth(today))} />
  );
  const arrows = hasMouse && (
    <PeriodArrows unit={mode} month={month} monthRange={monthRange} onChange={setMonth} />
  );

  return (
    <>
      <View style={[styles.titleRow, isWide && styles.wideTitleRow]}>
        <PeriodTitle period={period} />
        {hasRoomForToday && todayButton}
        {isWide && arrows}
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <IconButton variant="filled" icon="add" label="New stay" onPress={onAdd} />
      </View>
      <View style={styles.filterRow}>
        <View style={styles.filter}>{children}</View>
        {!hasRoomForToday && todayButton}
      </View>
      {!isWide && arrows && <View style={styles.arrowRow}>{arrows}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -2 },
  wideTitleRow: { gap: spacing.md },
  filterRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 48 },
  filter: { flex: 1 },
  arrowRow: { marginHorizontal: -10, marginVertical: -6 },
});
