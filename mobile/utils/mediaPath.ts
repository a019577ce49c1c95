import type { MediaSize } from '@/services/api/generated';

export function getMediaPath(storageKey: string, size: MediaSize): string {
  return `/media/${storageKey}?size=${size}`;
}
