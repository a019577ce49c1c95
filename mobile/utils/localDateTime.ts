import { addDays } from './dates';

/** Returns the `YYYY-MM-DD` and `HH:mm` parts of a local date-time. */
export function splitDateTime(localDateTime: string) {
  return { date: localDateTime.slice(0, 10), time: localDateTime.slice(11, 16) };
}

export function joinDateTime(date: string, time: string): string {
  return `${date}T${time}`;
}

/** Moves a local date-time by whole days and keeps its time. */
export function addDaysToDateTime(localDateTime: string, dayCount: number): string {
  const { date, time } = splitDateTime(localDateTime);
  return joinDateTime(addDays(date, dayCount), time);
}
