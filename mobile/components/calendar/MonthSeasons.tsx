import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getBarHeight,
  getLaneOffset,
  getRowHeight,
  toPercentage,
} from '@/components/calendar/monthMetrics';
import { useMonthViewData } from '@/components/calendar/MonthViewContext';
import { SEASON_MARK_OPACITY } from '@/components/calendar/seasonMarks';
import { useTheme } from '@/theme';
import { layoutBarSegments } from '@/utils/barSegments';
import { listWeekStarts } from '@/utils/dates';
import { firstWeekday } from '@/utils/firstWeekday';

/** Tints a property's lane on each day whose night is in one of its seasons. */
export const MonthSeasons = memo(function MonthSeasons({ month }: { month: string }) {
  const { scheme } = useTheme();
  const { seasons, properties } = useMonthViewData();
  const laneCount = properties.length;
  // A row that holds only the morning after the last night has nothing to mark.
  const segments = layoutBarSegments(seasons, listWeekStarts(month, firstWeekday)).filter(
    ({ end }) => end >= 1,
  );

  return segments.map(({ booking: { rule, property }, weekIndex, start, end }) => (
    <View
      key={`${rule.id}:${weekIndex}`}
      testID="season-mark"
      style={[
        styles.band,
        {
          top:
            weekIndex * getRowHeight(laneCount) +
            getLaneOffset(properties.indexOf(property), laneCount),
          height: getBarHeight(laneCount),
          left: toPercentage(Math.floor(start)),
          width: toPercentage(Math.floor(end) - Math.floor(start)),
          backgroundColor: property.color,
          opacity: SEASON_MARK_OPACITY[scheme],
        },
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  band: { position: 'absolute', pointerEvents: 'none' },
});
