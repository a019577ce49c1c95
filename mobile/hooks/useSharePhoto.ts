import { useMutation } from '@tanstack/react-query';

import { getMedia } from '@/services/api/generated';
import { TRANSFER_TIMEOUT_MS } from '@/services/media/uploadPhoto';
import { shareFile } from '@/services/shareFile';

const FILE_NAME_KEY_LENGTH = 8;

/** Downloads a photo and shares the file, because its URL opens for nobody else. */
export function useSharePhoto() {
  return useMutation({
    mutationFn: async (storageKey: string) => {
      const response: { data: unknown } = await getMedia({
        path: { key: storageKey },
        // React Native's Blob cannot be read back into bytes.
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      await shareFile({
        name: `kinstay-${storageKey.slice(0, FILE_NAME_KEY_LENGTH)}.jpg`,
        mimeType: 'image/jpeg',
        content: new Uint8Array(response.data as ArrayBuffer),
      });
    },
  });
}
