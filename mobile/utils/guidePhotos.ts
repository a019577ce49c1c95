import type { Guide } from '@/services/api/generated';

/** Returns the storage keys of a guide's photos, in step order. */
export function listPhotoKeys({ steps }: Guide): string[] {
  return steps.flatMap(({ photoKey }) => photoKey ?? []);
}
