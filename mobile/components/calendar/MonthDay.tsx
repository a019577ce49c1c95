import { StyleSheet, Text } from 'react-native';

import { DayButton } from '@/components/calendar/DayButton';
import { type DayComponentProps, getPageMonth } from '@/components/calendar/MonthList';
import { getRowHeight, MAX_GRID_FONT_SCALE } from '@/components/calendar/monthMetrics';
import { useMonthViewData } from '@/components/calendar/MonthViewContext';
import { getMonth } from '@/utils/dates';
import { formatFullDate } from '@/utils/formatDate';

const NUMBER_SIZE = 26;

export function MonthDay({ date, testID }: DayComponentProps) {
  const { properties, today, colors, onDayPress } = useMonthViewData();
  if (!date) return null;

  const pageMonth = getPageMonth(testID);
  const isExtraDay = pageMonth !== getMonth(date.dateString);
  const isToday = date.dateString === today;
  const fullDate = formatFullDate(date.dateString);

  return (
    <DayButton
      date={date.dateString}
      pageMonth={pageMonth}
      aria-label={isToday ? `Today, ${fullDate}` : fullDate}
      accessibilityHint="Books a stay from this day"
      onPress={() => onDayPress(date.dateString)}
      style={({ pressed }) => [
        styles.cell,
        { height: getRowHeight(properties.length), borderTopColor: colors.border },
        pressed && { backgroundColor: colors.primaryTint },
      ]}
    >
      <Text
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[
          styles.number,
          { color: isExtraDay ? colors.textMuted : colors.text },
          isToday && [styles.today, { backgroundColor: colors.primary, color: colors.onPrimary }],
        ]}
      >
        {date.day}
      </Text>
    </DayButton>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', borderTopWidth: 1, paddingTop: 1 },
  number: { minWidth: NUMBER_SIZE, fontSize: 15, lineHeight: NUMBER_SIZE, textAlign: 'center' },
  today: { borderRadius: NUMBER_SIZE / 2, fontWeight: '600', overflow: 'hidden' },
});
