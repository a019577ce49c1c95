import { Image } from 'expo-image';

import { getMediaPath } from '@/utils/mediaPath';

import { createImageSource } from './imageSource';
import { prefetchImage } from './prefetchImage';

/** Caches photos one at a time and thumbnails first, so that a weak signal stays usable. */
export async function prefetchPhotos(storageKeys: string[], signal: AbortSignal): Promise<void> {
  for (const size of ['thumbnail', 'full'] as const) {
    for (const storageKey of storageKeys) {
      if (signal.aborted) return;
      await prefetchImage(createImageSource(getMediaPath(storageKey, size)));
    }
  }
}

/** Erases the photos that this device has cached. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
