import { splitDateTime } from '@/utils/localDateTime';

export const HOURS_PER_DAY = 24;

export type Range = { min: number; max: number };

export function getRange(values: number[]): Range {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Extends a range to multiples of `step`, at least one step apart. */
export function roundRange({ min, max }: Range, step: number): Range {
  const roundedMin = Math.floor(min / step) * step;
  return { min: roundedMin, max: Math.max(Math.ceil(max / step) * step, roundedMin + step) };
}

/** Returns the position of `value` in a range, from 0 to 1. */
export function getFraction(value: number, { min, max }: Range): number {
  return max === min ? 0.5 : (value - min) / (max - min);
}

/** Returns the x of a local date-time on a day's chart, where each hour has a centered column. */
export function getTimeX(localDateTime: string, chartWidth: number): number {
  const [hour, minute] = splitDateTime(localDateTime).time.split(':').map(Number);
  return Math.min((hour + minute / 60 + 0.5) / HOURS_PER_DAY, 1) * chartWidth;
}
