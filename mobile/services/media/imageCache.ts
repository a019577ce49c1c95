import { Image } from 'expo-image';

import { getMediaPath } from '@/utils/mediaPath';

import { createImageRequest } from './imageSource';
import { deleteOfflineImages, storeOfflineImage } from './offlineImages';

/**
 * Stores the photos with `storageKeys` for offline use and deletes all others. It downloads one at
 * a time and thumbnails first, so that a slow connection stays usable.
 */
export async function syncOfflinePhotos(storageKeys: string[], signal: AbortSignal): Promise<void> {
  const paths = [
    ...storageKeys.map((storageKey) => getMediaPath(storageKey, 'thumbnail')),
    ...storageKeys.map((storageKey) => getMediaPath(storageKey, 'full')),
  ];
  deleteOfflineImages(paths);
  for (const path of paths) {
    if (signal.aborted) return;
    try {
      await storeOfflineImage(path, createImageRequest(path), signal);
    } catch {
      // The next sync retries this download.
    }
  }
}

/** Erases the photos that this device has cached while showing them. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
