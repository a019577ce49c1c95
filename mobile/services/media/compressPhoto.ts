import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fillTransparentAreas, measureImage } from './devicePhotos';
import type { PickedPhoto } from './types';

const MAX_LONG_EDGE = 2048;
const JPEG_QUALITY = 0.85;
/** A PNG below this size is a drawing, whose transparent areas would turn black in a JPEG. */
const MAX_PNG_BYTES = 1_000_000;

export class PhotoDecodeError extends Error {}

/** Returns the URI of an upright copy of `photo`, within the server's limit and without metadata. */
export async function compressPhoto(photo: PickedPhoto): Promise<string> {
  try {
    const { width, height } = await measureImage(photo.uri);
    const scale = Math.min(1, MAX_LONG_EDGE / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    const context = ImageManipulator.manipulate(photo.uri);
    if (scale < 1) context.resize(size);
    fillTransparentAreas(context, size);
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: selectFormat(photo), compress: JPEG_QUALITY });
    context.release();
    image.release();
    return uri;
  } catch (cause) {
    throw new PhotoDecodeError(`Cannot decode ${photo.fileName}`, { cause });
  }
}

function selectFormat({ mimeType, fileSize = Infinity }: PickedPhoto): SaveFormat {
  return mimeType === 'image/png' && fileSize < MAX_PNG_BYTES ? SaveFormat.PNG : SaveFormat.JPEG;
}
