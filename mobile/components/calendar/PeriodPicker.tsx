import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeriodArrows } from '@/components/calendar/PeriodArrows';
import type { CalendarPeriod } from '@/components/calendar/useCalendarPeriod';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing, useTheme } from '@/theme';
import { getMonth, getYear, listMonths, setYear } from '@/utils/dates';
import { formatMonth, formatMonthName } from '@/utils/formatDate';
import { listYears } from '@/utils/monthRange';

type PeriodPickerProps = { period: CalendarPeriod; onSelect: (month: string) => void };

export function PeriodPicker(props: PeriodPickerProps) {
  return props.period.mode === 'year' ? <YearPicker {...props} /> : <MonthPicker {...props} />;
}

function MonthPicker({ period, onSelect }: PeriodPickerProps) {
  const [browsedMonth, setBrowsedMonth] = useState(period.month);
  const year = getYear(browsedMonth);

  return (
    <>
      <PeriodArrows
        unit="year"
        title={String(year)}
        month={browsedMonth}
        monthRange={period.monthRange}
        onChange={setBrowsedMonth}
      />
      <View style={styles.grid}>
        {listMonths(year).map((month) => (
          <PickerCell
            key={month}
            label={formatMonthName(month, 'short')}
            accessibilityLabel={formatMonth(month)}
            isSelected={month === period.month}
            isCurrent={month === getMonth(period.today)}
            onPress={() => onSelect(month)}
          />
        ))}
      </View>
    </>
  );
}

function YearPicker({ period, onSelect }: PeriodPickerProps) {
  return (
    <View style={styles.grid}>
      {listYears(period.monthRange).map((year) => (
        <PickerCell
          key={year}
          label={String(year)}
          isSelected={year === getYear(period.month)}
          isCurrent={year === getYear(period.today)}
          onPress={() => onSelect(setYear(period.month, year))}
        />
      ))}
    </View>
  );
}

type PickerCellProps = {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  /** Whether the period contains today. */
  isCurrent: boolean;
  onPress: () => void;
};

function PickerCell({
  label,
  accessibilityLabel,
  isSelected,
  isCurrent,
  onPress,
}: PickerCellProps) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.background;
  const borderColor = isCurrent ? colors.primary : backgroundColor;

  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, { backgroundColor, borderColor }]}
    >
      <Text bold color={isSelected ? colors.onPrimary : colors.text} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
