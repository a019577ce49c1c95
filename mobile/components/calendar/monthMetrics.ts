import type { DimensionValue } from 'react-native';

import { DAYS_PER_WEEK } from '@/utils/dates';

/** Grid cells have a fixed size, so their text grows only this much. The agenda scales fully. */
export const MAX_GRID_FONT_SCALE = 1.2;

const DAY_NUMBER_HEIGHT = 30;

const LANE_GAP = 2;
const ROW_BOTTOM_PADDING = 3;

export function getBarHeight(laneCount: number): number {
  if (laneCount <= 1) return 28;
  return laneCount <= 3 ? 18 : 16;
}

/** Returns the offset of lane `laneIndex` from the top of its week row. */
export function getLaneOffset(laneIndex: number, laneCount: number): number {
  return DAY_NUMBER_HEIGHT + laneIndex * (getBarHeight(laneCount) + LANE_GAP);
}

export function getRowHeight(laneCount: number): number {
  return getLaneOffset(Math.max(laneCount, 1), laneCount) + ROW_BOTTOM_PADDING;
}

/** Returns `dayCount` columns as a share of the row's width. */
export function toPercentage(dayCount: number): DimensionValue {
  return `${(dayCount / DAYS_PER_WEEK) * 100}%`;
}
