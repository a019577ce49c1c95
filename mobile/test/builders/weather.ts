import type { ForecastDay, ForecastHour, Weather } from '@/services/api/generated';
import { TEST_DATE, TEST_NOW } from '@/test/clock';
import { addDays } from '@/utils/dates';

/** In the device's time zone, so that local times equal those of the test clock. */
export const TEST_LOCATION = { latitude: 44.97, longitude: -79.31, timezone: 'UTC' };

/** From 59°F to 77°F. */
export function buildForecastDay(overrides: Partial<ForecastDay> = {}): ForecastDay {
  const { date = TEST_DATE } = overrides;
  return {
    date,
    condition: 'partlyCloudy',
    minTemperature: 15,
    maxTemperature: 25,
    uvIndex: 7,
    sunrise: `${date}T05:41`,
    sunset: `${date}T21:08`,
    ...overrides,
  };
}

/** Each hour's temperature in °C is its hour of the day, so noon has 12°C or 54°F. */
export function buildForecastHours(date = TEST_DATE): ForecastHour[] {
  return Array.from({ length: 24 }, (_, hour) => ({
    time: `${date}T${String(hour).padStart(2, '0')}:00`,
    condition: 'clear',
    temperature: hour,
    precipitation: hour === 18 ? 3 : 0,
    windSpeed: hour,
    humidity: 50 + hour,
  }));
}

/** A forecast for the week from Friday, 2 July, fetched at `TEST_NOW`. */
export function buildWeather(overrides: Partial<Weather> = {}): Weather {
  const dates = Array.from({ length: 7 }, (_, index) => addDays(TEST_DATE, index));
  return {
    ...TEST_LOCATION,
    utcOffsets: [{ startsAt: TEST_NOW, minutes: 0 }],
    fetchedAt: TEST_NOW,
    isStale: false,
    forecast: {
      days: dates.map((date) => buildForecastDay({ date })),
      hours: dates.flatMap((date) => buildForecastHours(date)),
    },
    ...overrides,
  };
}
