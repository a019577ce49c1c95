import type { ImageRequest } from './imageSource';

// On web the store is the browser's HTTP cache, which serves and evicts its entries by itself.

export async function storeOfflineImage(
  _path: string,
  { uri, headers }: ImageRequest,
  signal: AbortSignal,
): Promise<void> {
  const response = await fetch(uri, { headers, signal });
  await response.arrayBuffer();
}

export function findOfflineImage(): undefined {}

export function deleteOfflineImages(): void {}
