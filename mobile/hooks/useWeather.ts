import { useQuery } from '@tanstack/react-query';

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
  const hasLocation = property.latitude !== undefined;
  const { data, failureCount, isFetching, refetch } = useQuery({
    ...getWeatherOptions({ path: { propertyId: property.id } }),
    enabled: hasLocation,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { persist: true },
  });

  // The stored forecast outlives a change of location when the refetch fails.
  const forecast =
    data && isSameLocation(data, property) ? getCurrentForecast(data, nowMs) : undefined;

  return {
    forecast,
    hasLocation,
    isFetching,
    isCached: forecast?.isStale || failureCount > 0 || !isOnline,
    refetch,
  };
}
