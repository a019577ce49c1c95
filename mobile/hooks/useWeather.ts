import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Property } from '@/services/api/generated';
import { getWeatherOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { getCurrentForecast, isSameLocation } from '@/utils/forecast';

const REFETCH_INTERVAL_MS = 15 * 60_000;

export type WeatherState = ReturnType<typeof useWeather>;

/** Returns what is still current of the last forecast received for `property`. */
export function useWeather(property: Property) {
  const nowMs = useCurrentTime();
  const isOnline = useIsOnline();
  const { data, failureCount, isFetching, refetch } = useQuery({
    ...createWeatherQuery(property),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  // The stored forecast outlives a change of location when the refetch fails.
  const forecast =
    data && isSameLocation(data, property) ? getCurrentForecast(data, nowMs) : undefined;

  return {
    forecast,
    hasLocation: hasLocation(property),
    isFetching,
    isCached: forecast?.isStale || failureCount > 0 || !isOnline,
    refetch,
  };
}

/** Keeps a forecast of each of `properties` on the device, so that switching works offline. */
export function useWeatherPrefetch(properties: Property[]): void {
  useQueries({ queries: properties.map(createWeatherQuery) });
}

function createWeatherQuery(property: Property) {
  return queryOptions({
    ...getWeatherOptions({ path: { propertyId: property.id } }),
    enabled: hasLocation(property),
    meta: { persist: true },
  });
}

function hasLocation({ latitude }: Property): boolean {
  return latitude !== undefined;
}
