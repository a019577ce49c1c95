import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ImageRequest } from './imageSource';

// expo-image's cache is not durable: iOS expires it after a week, and Android evicts it by size.
const imageDirectory = new Directory(Paths.document, 'offline-images');

/** Downloads the image at the server's `path`, unless it is already stored. */
export async function storeOfflineImage(
  path: string,
  { uri, headers }: ImageRequest,
  signal: AbortSignal,
): Promise<void> {
  if (findOfflineImage(path)) return;
  imageDirectory.create({ idempotent: true });
  // On Android, a failed download leaves a partial file.
  const temporaryFile = new File(imageDirectory, `${randomUUID()}.tmp`);
  await File.downloadFileAsync(uri, temporaryFile, { headers, signal });
  temporaryFile.moveSync(getImageFile(path));
}

export function findOfflineImage(path: string): { uri: string } | undefined {
  const file = getImageFile(path);
  return file.exists ? { uri: file.uri } : undefined;
}

/** Deletes every stored image except those at `retainedPaths`. */
export function deleteOfflineImages(retainedPaths: string[] = []): void {
  if (!imageDirectory.exists) return;
  const retainedNames = new Set(retainedPaths.map(getFileName));
  for (const file of imageDirectory.list()) {
    if (!retainedNames.has(file.name)) file.delete();
  }
}

function getImageFile(path: string): File {
  return new File(imageDirectory, getFileName(path));
}

function getFileName(path: string): string {
  return `${path.replace(/\W/g, '_')}.jpg`;
}
