import { Image } from 'expo-image';

import type { ImageSource } from './imageSource';

/** Puts an image in the disk cache, and reports whether that succeeded. */
export function prefetchImage({ uri, headers }: ImageSource): Promise<boolean> {
  return Image.prefetch(uri, { headers, cachePolicy: 'disk' });
}
