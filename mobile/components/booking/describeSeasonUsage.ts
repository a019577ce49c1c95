import type { SeasonUsage } from '@/services/api/generated';
import { formatCount } from '@/utils/formatCount';

/** Returns a line for each capped season, with the nights that a save would use and leave. */
export function describeSeasonUsage(seasons: SeasonUsage[], isOwnBooking: boolean): string {
  const owner = isOwnBooking ? 'You' : 'They';
  return seasons
    .flatMap(({ name, nightCount, maxNightsPerPerson }) => {
      if (maxNightsPerPerson === undefined) return [];
      const cap = formatCount(maxNightsPerPerson, 'night');
      const remainingCount = Math.max(maxNightsPerPerson - nightCount, 0);
      return `${owner} will have used ${nightCount} of ${cap} in ${name}, with ${remainingCount || 'none'} left.`;
    })
    .join('\n');
}
