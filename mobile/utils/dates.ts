import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// A date is `YYYY-MM-DD`, a month `YYYY-MM` and a local date-time `YYYY-MM-DDTHH:mm`. They carry no
// offset and sort as strings. Arithmetic runs in UTC so that the device's zone and DST cannot shift
// them. dayjs's timezone plugin is not used because it returns wrong results on Hermes.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
const DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

export const DAYS_PER_WEEK = 7;

/** Returns a `Date` whose UTC fields equal those of a month, date or local date-time. */
export function parseAsUtc(value: string): Date {
  return dayjs.utc(value).toDate();
}

/** Returns the date of `instant` in the device's time zone. */
export function toDeviceDate(instant: string | number | Date): string {
  return dayjs(instant).format(DATE_FORMAT);
}

/** Returns the local date-time of `instant` in the device's time zone. */
export function toDeviceDateTime(instant: string | number | Date): string {
  return dayjs(instant).format(DATE_TIME_FORMAT);
}

/** Returns the local date-time of `instantMs` at `offsetMinutes` east of UTC. */
export function toOffsetDateTime(instantMs: number, offsetMinutes: number): string {
  return dayjs.utc(instantMs).add(offsetMinutes, 'minute').format(DATE_TIME_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(month).add(monthCount, 'month').format(MONTH_FORMAT);
}

/** February 29 becomes February 28 in a common year. */
export function addYears(date: string, yearCount: number): string {
  return dayjs.utc(date).add(yearCount, 'year').format(DATE_FORMAT);
}

export function setYear(month: string, year: number): string {
  return dayjs.utc(month).year(year).format(MONTH_FORMAT);
}

/** Returns `endDate` minus `startDate` in days, negative when `endDate` is earlier. */
export function countDays(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Counts the midnights from `startMs` to `endMs` at `offsetMinutes` east of UTC. */
export function countMidnights(startMs: number, endMs: number, offsetMinutes: number): number {
  const toDate = (instantMs: number) => toOffsetDateTime(instantMs, offsetMinutes).slice(0, 10);
  return Math.max(countDays(toDate(startMs), toDate(endMs)), 0);
}

export function countMonths(startMonth: string, endMonth: string): number {
  return dayjs.utc(endMonth).diff(dayjs.utc(startMonth), 'month');
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

export function getFirstDate(month: string): string {
  return `${month}-01`;
}

export function getLastDate(month: string): string {
  return dayjs.utc(month).endOf('month').format(DATE_FORMAT);
}

export function isValidDate(value: string): boolean {
  const date = dayjs.utc(value);
  return date.isValid() && date.format(DATE_FORMAT) === value;
}

export function isValidMonth(value: string): boolean {
  return isValidDate(getFirstDate(value));
}

export function listMonths(year: number): string[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
}

/** Returns the first date of each week that `month` touches. `firstWeekday` is 0 for Sunday. */
export function listWeekStarts(month: string, firstWeekday: number): string[] {
  const firstDay = dayjs.utc(month);
  const leadingDayCount = (firstDay.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    addDays(getFirstDate(month), weekIndex * DAYS_PER_WEEK - leadingDayCount),
  );
}
