import { getYear } from '@/utils/dates';

export type MonthRange = { firstMonth: string; lastMonth: string };

const PAST_YEAR_COUNT = 10;
const FUTURE_YEAR_COUNT = 5;

/** Returns the whole years around `today` that the calendar can show. */
export function getMonthRange(today: string): MonthRange {
  const year = getYear(today);
  return {
    firstMonth: `${year - PAST_YEAR_COUNT}-01`,
    lastMonth: `${year + FUTURE_YEAR_COUNT}-12`,
  };
}

export function clampMonth(month: string, { firstMonth, lastMonth }: MonthRange): string {
  if (month < firstMonth) return firstMonth;
  return month > lastMonth ? lastMonth : month;
}

export function listYears({ firstMonth, lastMonth }: MonthRange): number[] {
  const firstYear = getYear(firstMonth);
  return Array.from(
    { length: getYear(lastMonth) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
}
