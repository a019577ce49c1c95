import { uploadMedia } from '@/services/api/generated';

import { compressPhoto } from './compressPhoto';
import { appendFile } from './devicePhotos';
import type { PickedPhoto } from './types';

/** Leaves time for one photo on a weak signal. */
export const TRANSFER_TIMEOUT_MS = 180_000;

type UploadOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** Compresses and uploads `photo`, and returns its storage key. */
export async function uploadPhoto(photo: PickedPhoto, { signal, onProgress }: UploadOptions) {
  const form = new FormData();
  await appendFile(form, 'files', await compressPhoto(photo), photo.fileName);
  const { data } = await uploadMedia({
    // The generated serializer would send React Native's file part as JSON.
    body: { files: [] },
    bodySerializer: () => form,
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.items[0].storageKey;
}
