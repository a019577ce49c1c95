import { router } from 'expo-router';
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
  /** The property filter, which starts the second row. */
  children: ReactNode;
};

const MODE_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

/** From this width at the default text size, the title row fits either Today or the arrows. */
const MEDIUM_WIDTH = 375;

export function CalendarToolbar({ period, onAdd, children }: CalendarToolbarProps) {
  const { today, mode, month, monthRange, setMode, setMonth } = period;
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const isNarrow = width / fontScale < MEDIUM_WIDTH;
  const isTodayInTitleRow = isWide || (!isNarrow && !hasMouse);
  const isCurrentPeriod =
    mode === 'year' ? getYear(month) === getYear(today) : month === getMonth(today);

  const todayButton = !isCurrentPeriod && (
    <Button variant="link" label="Today" onPress={() => setMonth(getMonth(today))} />
  );
  const subscribeButton = (
    <Button variant="link" label="Subscribe" onPress={() => router.navigate('/subscribe')} />
  );
  const arrows = hasMouse && (
    <PeriodArrows isCompact unit={mode} month={month} monthRange={monthRange} onChange={setMonth} />
  );

  // The second row has one link at a time, which leaves its width to the filter.
  return (
    <>
      <View style={[styles.titleRow, isWide && styles.wideTitleRow]}>
        <PeriodTitle period={period} />
        {isTodayInTitleRow && todayButton}
        {!isNarrow && arrows}
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <IconButton variant="filled" icon="add" label="New stay" onPress={onAdd} />
      </View>
      <View style={styles.filterRow}>
        <View style={styles.filter}>{children}</View>
        <View style={styles.link}>
          {isTodayInTitleRow || isCurrentPeriod ? subscribeButton : todayButton}
        </View>
        {isNarrow && arrows}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -2 },
  wideTitleRow: { gap: spacing.md },
  filterRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: 2,
  },
  filter: { flex: 1, paddingVertical: 6 },
  // Both links take the same width, so that the chips wrap alike in every month.
  link: { minWidth: 72, alignItems: 'flex-end' },
});
