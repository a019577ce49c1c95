import { countDays, getYear, toDeviceDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

const MINUTE_MS = 60_000;

/** "Just now", "2 hours ago", "Yesterday", or after a week the date. */
export function formatAge(instant: string, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - Date.parse(instant)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${formatCount(minuteCount, 'minute')} ago`;

  const date = toDeviceDate(instant);
  const today = toDeviceDate(nowMs);
  const dayCount = countDays(date, today);
  if (hourCount < 24 || dayCount === 0) return `${formatCount(hourCount, 'hour')} ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  return formatDate(date, { withYear: getYear(date) !== getYear(today) });
}
