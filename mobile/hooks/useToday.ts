import { useProperties } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';
import { addDays, countDaysSince } from '@/utils/dates';

/** Returns the current date at `property`. An offline copy is advanced by its age in days. */
export function useToday(property: Property): string {
  const { dataUpdatedAt } = useProperties();
  return addDays(property.currentDate, countDaysSince(dataUpdatedAt));
}
