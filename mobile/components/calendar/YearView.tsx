import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniMonth } from '@/components/calendar/MiniMonth';
import type { SeasonMark } from '@/components/calendar/seasonMarks';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { Booking, Property } from '@/services/api/generated';
import { spacing } from '@/theme';
import { listMonths } from '@/utils/dates';

type YearViewProps = {
  year: number;
  bookings: Booking[];
  properties: Property[];
  seasons: SeasonMark[];
  today: string;
  onMonthPress: (month: string) => void;
};

export const YearView = memo(function YearView({ year, onMonthPress, ...data }: YearViewProps) {
  const isWide = useIsWideLayout();

  return (
    <View style={styles.grid}>
      {listMonths(year).map((month, monthIndex) => (
        <View key={monthIndex} style={isWide ? styles.wideCell : styles.cell}>
          <MiniMonth month={month} fontSize={isWide ? 12 : 9} onPress={onMonthPress} {...data} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 6, paddingTop: spacing.xs },
  cell: { width: '33.33%', paddingHorizontal: 6 },
  wideCell: { width: '25%', paddingHorizontal: 10, paddingTop: spacing.xs },
});
