import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MiniMonthDays } from '@/components/calendar/MiniMonthDays';
import { MAX_GRID_FONT_SCALE } from '@/components/calendar/monthMetrics';
import { Text } from '@/components/ui/Text';
import type { Booking, Property } from '@/services/api/generated';
import { spacing } from '@/theme';
import { intersectsMonth } from '@/utils/bookingDates';
import { DAYS_PER_WEEK, getMonth, listWeekStarts } from '@/utils/dates';
import { firstWeekday } from '@/utils/firstWeekday';
import { formatCount } from '@/utils/formatCount';
import { formatMonth, formatMonthName } from '@/utils/formatDate';
import { buildNightPath } from '@/utils/nightPath';

type MiniMonthProps = {
  month: string;
  bookings: Booking[];
  properties: Property[];
  today: string;
  fontSize: number;
  onPress: (month: string) => void;
};

const ROW_GAP = 3;

export function MiniMonth({
  month,
  bookings,
  properties,
  today,
  fontSize,
  onPress,
}: MiniMonthProps) {
  const weekStarts = listWeekStarts(month, firstWeekday);
  const monthBookings = bookings.filter((booking) => intersectsMonth(booking, month));
  const laneHeight = properties.length <= 2 ? 3 : 2;
  const rowHeight = fontSize + Math.max(properties.length, 2) * laneHeight + ROW_GAP;
  const firstLaneOffset = (rowHeight + fontSize + laneHeight) / 2 + 1;
  // A row's text is centred in it, so its lanes reach into the top half of the next row.
  const height = (weekStarts.length + 0.5) * rowHeight;

  return (
    <Pressable
      role="button"
      aria-label={`${formatMonth(month)}, ${formatCount(monthBookings.length, 'stay')}`}
      onPress={() => onPress(month)}
      style={({ pressed }) => [styles.month, pressed && styles.pressed]}
    >
      <Text
        variant="label"
        tone={month === getMonth(today) ? 'primary' : 'default'}
        bold
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.title}
      >
        {formatMonthName(month, 'short')}
      </Text>
      <View aria-hidden style={{ height }}>
        {monthBookings.length > 0 && (
          <Svg
            width="100%"
            height={height}
            viewBox={`0 0 ${DAYS_PER_WEEK} ${height}`}
            preserveAspectRatio="none"
            style={styles.lanes}
          >
            {properties.map(({ id, color }, laneIndex) => (
              <Path
                key={id}
                d={buildNightPath(
                  monthBookings.filter(({ propertyId }) => propertyId === id),
                  { month, weekStarts, rowHeight },
                )}
                transform={`translate(0 ${firstLaneOffset + laneIndex * laneHeight})`}
                stroke={color}
                strokeWidth={laneHeight}
              />
            ))}
          </Svg>
        )}
        <MiniMonthDays
          month={month}
          weekStarts={weekStarts}
          today={today}
          fontSize={fontSize}
          rowHeight={rowHeight}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, paddingBottom: spacing.xs },
  pressed: { opacity: 0.6 },
  title: { paddingLeft: 2 },
  lanes: { position: 'absolute', pointerEvents: 'none' },
});
