import { StyleSheet, Text, View } from 'react-native';

import { useTheme } from '@/theme';
import {
  countDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getFirstDate,
  getLastDate,
  getMonth,
} from '@/utils/dates';

type MiniMonthDaysProps = {
  month: string;
  weekStarts: string[];
  today: string;
  fontSize: number;
  rowHeight: number;
};

/** Returns the text lines of each weekday column. A cell outside `month` is a blank line. */
function listColumns(month: string, weekStarts: string[]): string[][] {
  const leadingDayCount = countDays(weekStarts[0], getFirstDate(month));
  const dayCount = getDayOfMonth(getLastDate(month));
  return Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) =>
    weekStarts.map((_, weekIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - leadingDayCount + 1;
      return day >= 1 && day <= dayCount ? String(day) : ' ';
    }),
  );
}

/** Draws each weekday column as one multi-line text, so a year needs 84 views instead of 365. */
export function MiniMonthDays({
  month,
  weekStarts,
  today,
  fontSize,
  rowHeight,
}: MiniMonthDaysProps) {
  const { colors } = useTheme();
  const todayLine = getMonth(today) === month ? String(getDayOfMonth(today)) : '';
  const columnStyle = [styles.column, { color: colors.text, fontSize, lineHeight: rowHeight }];

  function renderLines(lines: string[]) {
    const todayIndex = lines.indexOf(todayLine);
    if (todayIndex === -1) return lines.join('\n');
    return (
      <>
        {[...lines.slice(0, todayIndex), ''].join('\n')}
        <Text style={[styles.today, { color: colors.primary }]}>{todayLine}</Text>
        {['', ...lines.slice(todayIndex + 1)].join('\n')}
      </>
    );
  }

  return (
    <View style={styles.columns}>
      {listColumns(month, weekStarts).map((lines, columnIndex) => (
        <Text key={columnIndex} allowFontScaling={false} style={columnStyle}>
          {renderLines(lines)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, textAlign: 'center' },
  today: { fontWeight: '800' },
});
