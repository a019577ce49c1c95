import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatAge } from '@/utils/formatAge';

/** Returns how long ago `instant` was, and keeps that current while the screen stays open. */
export function useAgeText(instant: string): string {
  return formatAge(instant, useCurrentTime());
}
