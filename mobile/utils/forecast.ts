import type { ForecastDay, ForecastHour, Property, Weather } from '@/services/api/generated';
import { addDays, DAYS_PER_WEEK, toDeviceDateTime, toOffsetDateTime } from '@/utils/dates';
import { splitDateTime } from '@/utils/localDateTime';

/** Longer than the server's cache time plus the app's refetch interval. */
const MAX_FRESH_AGE_MS = 60 * 60_000;
/** Some sources have an entry for every third hour only. */
const MAX_ENTRY_DURATION_MS = 3 * 60 * 60_000;

/** A forecast as it applies now. Its dates and local date-times are the property's. */
export type CurrentForecast = {
  currentTime: string;
  currentHour: ForecastHour | undefined;
  today: ForecastDay;
  /** Up to a week, starting with `today`. */
  days: ForecastDay[];
  hours: ForecastHour[];
  fetchTime: string;
  isStale: boolean;
  isDeviceTimeZone: boolean;
};

/** Returns the part of `weather` that has not passed at `nowMs`, or undefined if all of it has. */
export function getCurrentForecast(weather: Weather, nowMs: number): CurrentForecast | undefined {
  const { days, hours } = weather.forecast;
  const currentTime = toPropertyTime(weather, nowMs);
  const currentDate = splitDateTime(currentTime).date;
  if (days.every(({ date }) => date < currentDate)) return undefined;

  const today = days.find(({ date }) => date === currentDate) ?? { date: currentDate };
  const endDate = addDays(currentDate, DAYS_PER_WEEK);
  const expiredTime = toPropertyTime(weather, nowMs - MAX_ENTRY_DURATION_MS);
  const fetchedAtMs = Date.parse(weather.fetchedAt);
  return {
    currentTime,
    currentHour: hours.findLast(({ time }) => time > expiredTime && time <= currentTime),
    today,
    days: [today, ...days.filter(({ date }) => date > currentDate && date < endDate)],
    hours,
    fetchTime: toPropertyTime(weather, fetchedAtMs),
    isStale: weather.isStale || nowMs - fetchedAtMs > MAX_FRESH_AGE_MS,
    isDeviceTimeZone: currentTime === toDeviceDateTime(nowMs),
  };
}

export function listHoursOfDay(hours: ForecastHour[], date: string): ForecastHour[] {
  return hours.filter(({ time }) => time.startsWith(date));
}

export function isSameLocation(weather: Weather, property: Property): boolean {
  return (
    weather.latitude === property.latitude &&
    weather.longitude === property.longitude &&
    weather.timezone === property.timezone
  );
}

function toPropertyTime({ utcOffsets }: Weather, instantMs: number): string {
  const offset = utcOffsets.findLast(({ startsAt }) => Date.parse(startsAt) <= instantMs);
  return toOffsetDateTime(instantMs, (offset ?? utcOffsets[0]).minutes);
}
