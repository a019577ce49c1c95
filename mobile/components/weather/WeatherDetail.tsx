import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useWeather } from '@/hooks/useWeather';
import type { Property } from '@/services/api/generated';

import { DayForecast } from './DayForecast';
import { LastUpdatedLabel } from './LastUpdatedLabel';
import { NoForecastState } from './NoForecastState';
import { WeekForecast } from './WeekForecast';

const SEGMENTS = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'Week' },
] as const;

/** The Today and Week screens. The route's `date` opens Week with that day selected. */
export function WeatherDetail({ property }: { property: Property }) {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const [segment, setSegment] = useState<'today' | 'week'>(date ? 'week' : 'today');
  const weather = useWeather(property);
  const { forecast } = weather;

  return (
    <Screen header={<ScreenHeader title={property.name} />} onRefresh={weather.refetch}>
      {forecast ? (
        <>
          <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />
          {weather.isCached && <LastUpdatedLabel forecast={forecast} property={property} />}
          {segment === 'today' && <DayForecast forecast={forecast} day={forecast.today} />}
          {segment === 'week' && <WeekForecast forecast={forecast} initialDate={date} />}
          {!forecast.isDeviceTimeZone && (
            <Text variant="caption" tone="muted" style={styles.note}>
              Times are local to {property.name}.
            </Text>
          )}
        </>
      ) : (
        <NoForecastState property={property} weather={weather} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
