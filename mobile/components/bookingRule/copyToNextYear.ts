import { addYears, countDays, getLastDate, getMonth } from '@/utils/dates';
import { addDaysToDateTime, splitDateTime } from '@/utils/localDateTime';
import { rotateGroups } from '@/utils/pickingSchedule';

import type { RuleFormValues } from './ruleFormValues';

/** Matches "2027", and "2027–28" with its two-digit end. */
const YEAR_PATTERN = /\b20\d\d(?:\s?[-–/]\s?\d\d)?\b/g;

/** Moves a season on by a year, with last year's first picking group last. */
export function copyToNextYear(values: RuleFormValues, today: string): RuleFormValues {
  // Every time moves by the same number of days, so that a leap day changes no window's length.
  const firstTime = values.pickingGroups.at(0)?.windowStart ?? values.openAllAt;
  function moveTime(localDateTime: string) {
    return addDaysToDateTime(localDateTime, getDayOffset(splitDateTime(firstTime).date, today));
  }

  return {
    ...values,
    name: values.name.replace(YEAR_PATTERN, incrementNumbers),
    seasonStart: addYears(values.seasonStart, 1),
    seasonEnd: moveSeasonEnd(values.seasonEnd),
    pickingGroups: rotateGroups(values.pickingGroups).map((group) => ({
      ...group,
      windowStart: moveTime(group.windowStart),
      windowEnd: moveTime(group.windowEnd),
    })),
    openAllAt: values.openAllAt && moveTime(values.openAllAt),
  };
}

/** Returns a year in days, or the days until tomorrow if more, so that no window is in the past. */
function getDayOffset(firstDate: string, today: string): number {
  return Math.max(countDays(firstDate, addYears(firstDate, 1)), countDays(firstDate, today) + 1);
}

/** A season that ends with February keeps doing so in a leap year. */
function moveSeasonEnd(seasonEnd: string): string {
  const nextEnd = addYears(seasonEnd, 1);
  return seasonEnd === getLastDate(getMonth(seasonEnd)) ? getLastDate(getMonth(nextEnd)) : nextEnd;
}

function incrementNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => String(Number(digits) + 1));
}
