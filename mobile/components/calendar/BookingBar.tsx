import { router } from 'expo-router';
import { Pressable, StyleSheet, Text } from 'react-native';

import { MAX_GRID_FONT_SCALE, toPercentage } from '@/components/calendar/monthMetrics';
import { useMonthViewData } from '@/components/calendar/MonthViewContext';
import type { BarSegment } from '@/utils/barSegments';
import { type BookingEntry, describeBooking } from '@/utils/bookingEntries';
import { DAYS_PER_WEEK } from '@/utils/dates';
import { getInitials } from '@/utils/initials';

type BookingBarProps = { segment: BarSegment<BookingEntry>; top: number; height: number };

const END_RADIUS = 14;
const END_MARGIN = 1.5;

export function BookingBar({ segment, top, height }: BookingBarProps) {
  const { colors } = useMonthViewData();
  const { booking, start, end, hasCheckIn, hasCheckOut } = segment;
  const dayCount = end - start;
  const isHalfDay = dayCount < 1;
  const initials = getInitials(booking.userDisplayName);

  return (
    <Pressable
      role="button"
      aria-label={describeBooking(booking)}
      onPress={() => router.navigate(`/bookings/${booking.id}`)}
      style={({ pressed }) => [
        styles.bar,
        {
          top,
          height,
          left: toPercentage(start),
          right: toPercentage(DAYS_PER_WEEK - end),
          backgroundColor: booking.property.color,
        },
        hasCheckIn && styles.checkIn,
        hasCheckOut && styles.checkOut,
        isHalfDay && styles.halfDay,
        pressed && styles.pressed,
      ]}
    >
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={isHalfDay ? 1 : MAX_GRID_FONT_SCALE}
        style={[styles.label, isHalfDay && styles.halfDayLabel, { color: colors.onProperty }]}
      >
        {booking.isOwn && dayCount > 1 ? `${initials} · You` : initials}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', justifyContent: 'center', paddingLeft: 7 },
  checkIn: {
    marginLeft: END_MARGIN,
    borderTopLeftRadius: END_RADIUS,
    borderBottomLeftRadius: END_RADIUS,
  },
  checkOut: {
    marginRight: END_MARGIN,
    borderTopRightRadius: END_RADIUS,
    borderBottomRightRadius: END_RADIUS,
  },
  halfDay: { alignItems: 'center', paddingLeft: 0 },
  pressed: { opacity: 0.7 },
  label: { fontSize: 11, fontWeight: '700' },
  halfDayLabel: { fontSize: 10, letterSpacing: -0.2 },
});
