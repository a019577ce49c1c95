import { getMonth, getYear, parseAsUtc } from '@/utils/dates';
import { deviceLocale, uses24HourClock } from '@/utils/region';

// Every function here takes a value without an offset and prints it unshifted. Convert an instant
// with `toDeviceDate` or `toDeviceDateTime` first.

type DateOptions = { withWeekday?: boolean; withYear?: boolean };
type NameLength = 'short' | 'long';

const RANGE_SEPARATOR = ' – ';
const NUMBER_PATTERN = /(\d+)/;

const clockOptions: Intl.DateTimeFormatOptions =
  uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };

// Constructing an `Intl.DateTimeFormat` costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(deviceLocale, { ...options, timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter;
}

function formatValue(value: string, options: Intl.DateTimeFormatOptions): string {
  return getFormatter(options).format(parseAsUtc(value));
}

function toIntlOptions({ withWeekday, withYear }: DateOptions): Intl.DateTimeFormatOptions {
  return {
    month: 'short',
    day: 'numeric',
    ...(withWeekday && { weekday: 'short' }),
    ...(withYear && { year: 'numeric' }),
  };
}

/** "Jul 12", "Mon, Jul 12" or "Jul 12, 2027". */
export function formatDate(date: string, options: DateOptions = {}): string {
  return formatValue(date, toIntlOptions(options));
}

/** "Monday, July 12, 2027". */
export function formatFullDate(date: string): string {
  return formatValue(date, { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' });
}

/**
 * "Jul 3 – 7" or "Dec 28 – Jan 3". Hermes has no `formatRange`, and on iOS its `formatToParts`
 * mislabels the day in locales such as Hungarian and Japanese.
 */
export function formatDateRange(
  startDate: string,
  endDate: string,
  { withYear }: Pick<DateOptions, 'withYear'> = {},
): string {
  if (getMonth(startDate) !== getMonth(endDate)) {
    const spansYears = getYear(startDate) !== getYear(endDate);
    const startText = formatDate(startDate, { withYear: withYear && spansYears });
    return startText + RANGE_SEPARATOR + formatDate(endDate, { withYear });
  }

  // Within one month, the day is the only token that differs.
  const endTokens = formatDate(endDate, { withYear }).split(NUMBER_PATTERN);
  return formatDate(startDate, { withYear })
    .split(NUMBER_PATTERN)
    .map((token, index) =>
      token === endTokens[index] ? token : token + RANGE_SEPARATOR + endTokens[index],
    )
    .join('');
}

/** "July 2027" or "Jul 2027". */
export function formatMonth(month: string, length: NameLength = 'long'): string {
  return formatValue(month, { month: length, year: 'numeric' });
}

/** "July" or "Jul". */
export function formatMonthName(month: string, length: NameLength = 'long'): string {
  return formatValue(month, { month: length });
}

/** "Mon" or "Monday". */
export function formatWeekday(date: string, length: NameLength = 'short'): string {
  return formatValue(date, { weekday: length });
}

/** "9:00 PM" or "21:00". */
export function formatTime(localDateTime: string): string {
  return formatValue(localDateTime, { hour: 'numeric', minute: '2-digit', ...clockOptions });
}

/** "6 AM", "Noon" or "18:00". */
export function formatHour(localDateTime: string): string {
  return formatTime(localDateTime)
    .replace(/:00(?=\s)/, '')
    .replace(/^12\sPM$/i, 'Noon');
}

/** "Mon, Jul 5, 9:00 AM". */
export function formatLocalDateTime(localDateTime: string, options: DateOptions = {}): string {
  const dateText = formatDate(localDateTime, { withWeekday: true, ...options });
  return `${dateText}, ${formatTime(localDateTime)}`;
}
