import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useLatestCallback } from '@/hooks/useLatestCallback';
import { getErrorMessage } from '@/services/api/errors';
import { PhotoDecodeError } from '@/services/media/compressPhoto';
import { pickDevicePhotos } from '@/services/media/devicePhotos';
import type { PickedPhoto, PickResult } from '@/services/media/types';
import { uploadPhoto } from '@/services/media/uploadPhoto';

/** A photo that is queued, being sent or has failed. */
type PendingUpload = {
  id: string;
  photo: PickedPhoto;
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
  /** Set once the server has the file, so that a retry does not send it again. */
  storageKey?: string;
};

type UploadedPhoto = { storageKey: string; takenAt?: string };

/** What kept photos of the last selection from being queued or decoded. */
export type SelectionProblems = {
  pickerFailure?: PickResult['failure'];
  /** The limit, when the selection was larger. */
  exceededLimit?: number;
  unreadableFileNames?: string[];
};

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

/**
 * Picks photos and uploads them one at a time, which keeps their order and bounds memory use.
 * A photo stays in `pendingUploads` until `onUploaded` has resolved for it.
 */
export function usePhotoUploads(onUploaded: (photo: UploadedPhoto) => unknown) {
  const [pendingUploads, setPendingUploads] = useState<PendingUpload[]>([]);
  const [problems, setProblems] = useState<SelectionProblems>({});
  const [abortControllers] = useState(() => new Map<string, AbortController>());
  const queueRef = useRef(Promise.resolve());
  const handleUploaded = useLatestCallback(onUploaded);

  useEffect(() => {
    return () => abortControllers.forEach((controller) => controller.abort());
  }, [abortControllers]);

  function updateUpload(id: string, changes: Partial<PendingUpload>) {
    setPendingUploads((uploads) =>
      uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string) {
    abortControllers.get(id)?.abort();
    abortControllers.delete(id);
    setPendingUploads((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  async function runUpload({ id, photo, storageKey }: PendingUpload, signal: AbortSignal) {
    if (signal.aborted) return;
    const onProgress = (progress: number) => updateUpload(id, { progress });
    try {
      const uploadedKey = storageKey ?? (await uploadPhoto(photo, { signal, onProgress }));
      updateUpload(id, { storageKey: uploadedKey, progress: 1 });
      await handleUploaded({ storageKey: uploadedKey, takenAt: photo.takenAt });
      removeUpload(id);
    } catch (error) {
      if (error instanceof PhotoDecodeError) {
        removeUpload(id);
        setProblems((current) => ({
          ...current,
          unreadableFileNames: [...(current.unreadableFileNames ?? []), photo.fileName],
        }));
      } else {
        updateUpload(id, { errorMessage: getErrorMessage(error) });
      }
    }
  }

  function enqueueUpload(upload: PendingUpload) {
    const controller = new AbortController();
    // Replaces an attempt that is still queued, as after a double tap on Retry.
    abortControllers.get(upload.id)?.abort();
    abortControllers.set(upload.id, controller);
    updateUpload(upload.id, { progress: 0, errorMessage: undefined });
    queueRef.current = queueRef.current.then(() => runUpload(upload, controller.signal));
  }

  async function pickPhotos(maxCount: number) {
    const { photos, failure } = await pickDevicePhotos(maxCount);
    setProblems({
      pickerFailure: failure,
      exceededLimit: photos.length > maxCount ? maxCount : undefined,
    });

    const added = photos
      .slice(0, maxCount)
      .map((photo) => ({ id: randomUUID(), photo, progress: 0 }));
    setPendingUploads((uploads) => [...uploads, ...added]);
    added.forEach(enqueueUpload);
  }

  return {
    pendingUploads,
    problems,
    pickPhotos,
    retryUpload: enqueueUpload,
    removeUpload,
    clearProblems: () => setProblems({}),
  };
}
