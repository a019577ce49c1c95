import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWeatherUnits } from '@/hooks/useWeatherUnits';
import type { ForecastDay } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatWeekday } from '@/utils/formatDate';
import { formatDegrees } from '@/utils/weatherUnits';

import { ConditionIcon } from './ConditionIcon';
import { describeDay } from './describeWeather';

type DayStripProps = { days: ForecastDay[]; onPress: (date: string) => void };

/** One column per day, with its condition and high. */
export function DayStrip({ days, onPress }: DayStripProps) {
  const units = useWeatherUnits();
  return (
    <View style={styles.strip}>
      {days.map((day) => (
        <Touchable
          key={day.date}
          aria-label={describeDay(day, units)}
          onPress={() => onPress(day.date)}
          style={styles.day}
        >
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {formatWeekday(day.date)}
          </Text>
          <ConditionIcon condition={day.condition} isNight={day.polar === 'night'} size={20} />
          <Text bold variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {formatDegrees(day.maxTemperature, units)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});
