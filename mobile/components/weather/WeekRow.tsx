import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWeatherUnits } from '@/hooks/useWeatherUnits';
import type { ForecastDay } from '@/services/api/generated';
import { radius, sizes, spacing, useTheme, weatherColors } from '@/theme';
import { formatWeekday } from '@/utils/formatDate';
import { formatDegrees } from '@/utils/weatherUnits';

import { getFraction, type Range } from './chartScale';
import { ConditionIcon } from './ConditionIcon';
import { describeDay, getNotableProbability } from './describeWeather';

const BAR_HEIGHT = 6;

/** The columns have fixed widths, so that the rows align. */
const columnTextProps = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
  adjustsFontSizeToFit: true,
};

type RangeBarProps = { day: ForecastDay; weekRange: Range };
type WeekRowProps = RangeBarProps & { isToday: boolean; isSelected: boolean; onPress: () => void };

/** A selectable day with its condition, chance of precipitation, low and high. */
export function WeekRow({ day, weekRange, isToday, isSelected, onPress }: WeekRowProps) {
  const { colors } = useTheme();
  const units = useWeatherUnits();
  const probability = getNotableProbability(day);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={(isToday ? 'Today, ' : '') + describeDay(day, units)}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryTint }]}
    >
      <Text bold tone={isSelected ? 'primary' : 'default'} style={styles.name} {...columnTextProps}>
        {isToday ? 'Today' : formatWeekday(day.date)}
      </Text>
      <ConditionIcon condition={day.condition} isNight={day.polar === 'night'} size={24} />
      <Text bold variant="caption" tone="primary" style={styles.number} {...columnTextProps}>
        {probability && `${probability}%`}
      </Text>
      <Text tone="muted" style={[styles.number, styles.temperature]} {...columnTextProps}>
        {formatDegrees(day.minTemperature, units)}
      </Text>
      <RangeBar day={day} weekRange={weekRange} />
      <Text bold style={[styles.number, styles.temperature]} {...columnTextProps}>
        {formatDegrees(day.maxTemperature, units)}
      </Text>
    </Touchable>
  );
}

/** Shows where the day's temperatures lie within those of the week. */
function RangeBar({ day: { minTemperature, maxTemperature }, weekRange }: RangeBarProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      {minTemperature !== undefined && maxTemperature !== undefined && (
        <View
          style={[
            styles.bar,
            {
              left: `${100 * getFraction(minTemperature, weekRange)}%`,
              right: `${100 * (1 - getFraction(maxTemperature, weekRange))}%`,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  name: { width: 56 },
  number: { width: 36 },
  temperature: { textAlign: 'right' },
  track: { flex: 1, height: BAR_HEIGHT, marginLeft: spacing.sm, borderRadius: radius.round },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: weatherColors.temperature,
  },
});
