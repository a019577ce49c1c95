import type { Community } from '@/services/api/generated';

export function describeGroups({ otherGroupNames }: Community): string {
  if (otherGroupNames.length === 0) return 'Only your family so far';
  if (otherGroupNames.length === 1) return `With ${otherGroupNames[0]}`;
  return `With ${otherGroupNames.length} other families`;
}
