import type { ForecastDay, WeatherCondition } from '@/services/api/generated';
import type { Tone } from '@/theme';
import { formatWeekday } from '@/utils/formatDate';
import { formatDegrees, type WeatherUnits } from '@/utils/weatherUnits';

export const CONDITION_LABELS: Record<WeatherCondition, string> = {
  clear: 'Clear',
  partlyCloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  drizzle: 'Drizzle',
  rain: 'Rain',
  sleet: 'Sleet',
  snow: 'Snow',
  thunderstorm: 'Thunderstorms',
};

/** "7 · High", with the World Health Organization's exposure category. */
export function describeUvIndex(uvIndex: number): { text: string; tone: Tone } {
  const roundedIndex = Math.round(uvIndex);
  if (roundedIndex >= 11) return { text: `${roundedIndex} · Extreme`, tone: 'danger' };
  if (roundedIndex >= 8) return { text: `${roundedIndex} · Very high`, tone: 'danger' };
  if (roundedIndex >= 6) return { text: `${roundedIndex} · High`, tone: 'warning' };
  if (roundedIndex >= 3) return { text: `${roundedIndex} · Moderate`, tone: 'muted' };
  return { text: `${roundedIndex} · Low`, tone: 'muted' };
}

/** "High 79° · Low 61°", without the values that are missing. */
export function describeTemperatureRange(day: ForecastDay, units: WeatherUnits): string {
  return [
    day.maxTemperature !== undefined && `High ${formatDegrees(day.maxTemperature, units)}`,
    day.minTemperature !== undefined && `Low ${formatDegrees(day.minTemperature, units)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the accessible name of a day, which is drawn as an icon and numbers. */
export function describeDay(day: ForecastDay, units: WeatherUnits): string {
  const probability = getNotableProbability(day);
  return [
    formatWeekday(day.date, 'long'),
    day.condition && CONDITION_LABELS[day.condition],
    describeTemperatureRange(day, units),
    probability && `${probability}% chance of precipitation`,
  ]
    .filter(Boolean)
    .join(', ');
}

const MIN_NOTABLE_PROBABILITY = 30;

/** Returns the probability of precipitation when it is high enough to affect plans. */
export function getNotableProbability(day: ForecastDay): number | undefined {
  const probability = Math.round(day.precipitationProbability ?? 0);
  return probability >= MIN_NOTABLE_PROBABILITY ? probability : undefined;
}
