import { Image } from 'expo-image';

/** Erases the photos that this device has cached. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
