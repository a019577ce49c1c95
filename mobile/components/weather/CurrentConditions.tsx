import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWeatherUnits } from '@/hooks/useWeatherUnits';
import { spacing } from '@/theme';
import type { CurrentForecast } from '@/utils/forecast';
import { formatDegrees } from '@/utils/weatherUnits';

import { ConditionIcon } from './ConditionIcon';
import { CONDITION_LABELS, describeTemperatureRange, describeUvIndex } from './describeWeather';

type CurrentConditionsProps = { forecast: CurrentForecast; onPress: () => void };

/** The temperature and condition of the current hour, beside today's range and UV index. */
export function CurrentConditions({ forecast, onPress }: CurrentConditionsProps) {
  const units = useWeatherUnits();
  const { currentHour, today } = forecast;
  const condition = currentHour?.condition ?? today.condition;
  const isNight = currentHour?.isNight ?? today.polar === 'night';
  const uvLevel = today.uvIndex === undefined ? undefined : describeUvIndex(today.uvIndex);

  return (
    <Touchable accessibilityHint="Opens today’s forecast" onPress={onPress} style={styles.row}>
      <ConditionIcon condition={condition} isNight={isNight} size={48} />
      {currentHour?.temperature !== undefined && (
        <Text bold maxFontSizeMultiplier={1.2} style={styles.temperature}>
          {formatDegrees(currentHour.temperature, units)}
        </Text>
      )}
      <View style={styles.details}>
        <Text bold variant="label">
          {condition ? CONDITION_LABELS[condition] : 'Today'}
        </Text>
        <Text variant="label" tone="muted">
          {describeTemperatureRange(today, units)}
        </Text>
        {uvLevel && (
          <Text bold variant="label" tone={isNight ? 'muted' : uvLevel.tone}>
            {isNight ? 'Peak UV' : 'UV'} {uvLevel.text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  temperature: { fontSize: 48, lineHeight: 58 },
  details: { flexGrow: 1 },
});
