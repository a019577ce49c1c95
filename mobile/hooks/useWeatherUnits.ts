import { usePreferencesStore } from '@/stores/preferences';
import { UNITS_BY_MODE, type WeatherUnits } from '@/utils/weatherUnits';

export function useWeatherUnits(): WeatherUnits {
  return usePreferencesStore(({ unitMode }) => UNITS_BY_MODE[unitMode]);
}
