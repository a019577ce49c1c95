import type { ImageSource } from './imageSource';

/** Fills the browser's HTTP cache. On web, expo-image's own prefetch sends no headers. */
export async function prefetchImage({ uri, headers }: ImageSource): Promise<boolean> {
  try {
    const response = await fetch(uri, { headers });
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}
