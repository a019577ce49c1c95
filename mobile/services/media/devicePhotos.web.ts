import type { ImageManipulatorContext } from 'expo-image-manipulator';

import type { ImageSize, PickResult } from './types';

/**
 * Opens the browser's file dialog, which cannot limit how many files are chosen. expo-image-picker
 * is not used because it rejects the whole selection when one file has no image type, as HEIC often
 * does.
 */
export function pickDevicePhotos(maxCount: number): Promise<PickResult> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1, hidden: true });
  // Safari sends no events to a detached input.
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection() {
      const photos = Array.from(input.files ?? [], (file) => ({
        uri: URL.createObjectURL(file),
        fileName: file.name,
        mimeType: file.type,
        fileSize: file.size,
      }));
      input.remove();
      resolve({ photos });
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export async function measureImage(uri: string): Promise<ImageSize> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return { width: image.naturalWidth, height: image.naturalHeight };
}

/** Makes the transparent areas of an image of `size` white. In a JPEG they would turn black. */
export function fillTransparentAreas(context: ImageManipulatorContext, size: ImageSize): void {
  context.extent({ ...size, backgroundColor: 'white' });
}

export async function appendFile(form: FormData, field: string, uri: string, name: string) {
  const response = await fetch(uri);
  form.append(field, await response.blob(), name);
}
