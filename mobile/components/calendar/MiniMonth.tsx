import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MiniMonthDays } from '@/components/calendar/MiniMonthDays';
import { MAX_GRID_FONT_SCALE } from '@/components/calendar/monthMetrics';
import { SEASON_MARK_OPACITY, type SeasonMark } from '@/components/calendar/seasonMarks';
import { Text } from '@/components/ui/Text';
import type { Booking, Property } from '@/services/api/generated';
import { spacing, useTheme } from '@/theme';
import { type BookingDates, intersectsMonth } from '@/utils/bookingDates';
import { DAYS_PER_WEEK, getMonth, listWeekStarts } from '@/utils/dates';
import { firstWeekday } from '@/utils/firstWeekday';
import { formatCount } from '@/utils/formatCount';
import { formatMonth, formatMonthName } from '@/utils/formatDate';
import { buildNightPath } from '@/utils/nightPath';

type MiniMonthProps = {
  month: string;
  bookings: Booking[];
  properties: Property[];
  seasons: SeasonMark[];
  today: string;
  fontSize: number;
  onPress: (month: string) => void;
};

const ROW_GAP = 3;

export function MiniMonth({
  month,
  bookings,
  properties,
  seasons,
  today,
  fontSize,
  onPress,
}: MiniMonthProps) {
  const { scheme } = useTheme();
  const weekStarts = listWeekStarts(month, firstWeekday);
  const monthBookings = bookings.filter((booking) => intersectsMonth(booking, month));
  const monthSeasons = seasons.filter((season) => intersectsMonth(season, month));
  const laneHeight = properties.length <= 2 ? 3 : 2;
  const rowHeight = fontSize + Math.max(properties.length, 2) * laneHeight + ROW_GAP;
  const firstLaneOffset = (rowHeight + fontSize + laneHeight) / 2 + 1;
  // A row's text is centred in it, so its lanes reach into the top half of the next row.
  const height = (weekStarts.length + 0.5) * rowHeight;

  function getLaneProps(property: Property, ranges: BookingDates[]) {
    return {
      d: buildNightPath(ranges, { month, weekStarts, rowHeight }),
      transform: `translate(0 ${firstLaneOffset + properties.indexOf(property) * laneHeight})`,
      stroke: property.color,
      strokeWidth: laneHeight,
    };
  }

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
        {monthBookings.length + monthSeasons.length > 0 && (
          <Svg
            width="100%"
            height={height}
            viewBox={`0 0 ${DAYS_PER_WEEK} ${height}`}
            preserveAspectRatio="none"
            style={styles.lanes}
          >
            {monthSeasons.map((season) => (
              <Path
                key={season.rule.id}
                {...getLaneProps(season.property, [season])}
                strokeOpacity={SEASON_MARK_OPACITY[scheme]}
              />
            ))}
            {properties.map((property) => (
              <Path
                key={property.id}
                {...getLaneProps(
                  property,
                  monthBookings.filter(({ propertyId }) => propertyId === property.id),
                )}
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
