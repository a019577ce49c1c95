import { createContext, use } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DayButton } from '@/components/calendar/DayButton';
import type { DayComponentProps } from '@/components/calendar/MonthList';
import { MAX_GRID_FONT_SCALE } from '@/components/calendar/monthMetrics';
import type { Booking } from '@/services/api/generated';
import { sizes, useTheme } from '@/theme';
import { type BookingDates, includesNight } from '@/utils/bookingDates';
import { formatFullDate } from '@/utils/formatDate';

type RangeDayData = {
  selection: BookingDates;
  /** The other bookings at the selected property. */
  bookings: Booking[];
  today: string;
  onDayPress: (date: string) => void;
};

export const RangeDayContext = createContext<RangeDayData | null>(null);

const CIRCLE_SIZE = 36;

function describeSelection(date: string, selection: BookingDates): string | undefined {
  if (date === selection.checkIn) return 'check-in';
  if (date === selection.checkOut) return 'check-out';
  return includesNight(selection, date) ? 'selected' : undefined;
}

/** An unavailable night is struck out but stays pressable, because it can be a check-out day. */
export function RangeDay({ date: day }: DayComponentProps) {
  const { colors } = useTheme();
  const data = use(RangeDayContext);
  if (!day || !data) return null;

  const { selection, bookings, today, onDayPress } = data;
  const date = day.dateString;
  const booking = bookings.find((candidate) => includesNight(candidate, date));
  const isEndpoint = date === selection.checkIn || date === selection.checkOut;
  const isInRange = selection.checkIn <= date && date <= selection.checkOut;
  const isUnavailable = booking !== undefined || (date < today && !isInRange);
  const labelParts = [
    formatFullDate(date),
    describeSelection(date, selection),
    booking && `night taken by ${booking.userDisplayName}`,
  ];

  return (
    <DayButton
      date={date}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onDayPress(date)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      {isInRange && (
        <View
          style={[
            styles.band,
            { backgroundColor: colors.primaryTint },
            date === selection.checkIn && styles.bandStart,
            date === selection.checkOut && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[styles.circle, { backgroundColor: isEndpoint ? colors.primary : 'transparent' }]}
      >
        <Text
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[
            styles.number,
            { color: isEndpoint ? colors.onPrimary : colors.text },
            isUnavailable && !isEndpoint && [styles.unavailable, { color: colors.textMuted }],
          ]}
        >
          {day.day}
        </Text>
      </View>
    </DayButton>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  band: { position: 'absolute', left: 0, right: 0, height: CIRCLE_SIZE },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
  },
  number: { fontSize: 15, fontWeight: '600' },
  unavailable: { fontWeight: '400', textDecorationLine: 'line-through' },
});
