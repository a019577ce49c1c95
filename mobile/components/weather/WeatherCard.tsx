import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { PropertyChips } from '@/components/property/PropertyChips';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { useSelectedProperty } from '@/hooks/useSelectedProperty';
import { useWeather, useWeatherPrefetch } from '@/hooks/useWeather';
import type { Property } from '@/services/api/generated';
import { spacing } from '@/theme';

import { CurrentConditions } from './CurrentConditions';
import { DayStrip } from './DayStrip';
import { LastUpdatedLabel } from './LastUpdatedLabel';
import { NoForecastState } from './NoForecastState';

/** Home's card with the weather at the selected property. */
export function WeatherCard() {
  const { selectedProperty } = useSelectedProperty();
  return selectedProperty && <PropertyWeatherCard property={selectedProperty} />;
}

function PropertyWeatherCard({ property }: { property: Property }) {
  const { activeProperties, selectProperty } = useSelectedProperty();
  const weather = useWeather(property);
  useWeatherPrefetch(activeProperties);
  const { forecast } = weather;
  const todayHref = `/properties/${property.id}/weather` as const;
  const openWeek = (date: string) => router.push(`${todayHref}?date=${date}`);

  return (
    <Card style={styles.card}>
      <PropertyChips
        properties={activeProperties}
        selection={property.id}
        onPress={selectProperty}
        action={forecast && { label: '7-day', onPress: () => openWeek(forecast.today.date) }}
      />
      {forecast ? (
        <>
          <CurrentConditions forecast={forecast} onPress={() => router.push(todayHref)} />
          <Divider />
          <DayStrip days={forecast.days} onPress={openWeek} />
          {weather.isCached && <LastUpdatedLabel forecast={forecast} property={property} />}
        </>
      ) : (
        <NoForecastState isCompact property={property} weather={weather} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
