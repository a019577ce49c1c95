import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProperties } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';
import { addDays, countMidnights } from '@/utils/dates';

/** Returns the date that the server reported for `property`, advanced at each midnight there. */
export function useToday({ currentDate, utcOffsetMinutes }: Property): string {
  const { dataUpdatedAt } = useProperties();
  const nowMs = useCurrentTime();
  return addDays(currentDate, countMidnights(dataUpdatedAt, nowMs, utcOffsetMinutes));
}
