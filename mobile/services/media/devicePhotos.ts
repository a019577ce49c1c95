import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { parseExifDateTime } from '@/utils/exif';

import type { ImageSize, PickedPhoto, PickResult } from './types';

/** Opens the photo library. A cancelled picker returns no photos. */
export async function pickDevicePhotos(maxCount: number): Promise<PickResult> {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return { photos: [], failure: 'permissionDenied' };

  try {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      exif: true,
    });
    return { photos: assets?.map(toPickedPhoto) ?? [] };
  } catch {
    // The picker rejects when it cannot download a photo that is stored only in the cloud.
    return { photos: [], failure: 'loadFailed' };
  }
}

function toPickedPhoto(asset: ImagePicker.ImagePickerAsset, index: number): PickedPhoto {
  return {
    uri: asset.uri,
    fileName: asset.fileName ?? `Photo ${index + 1}`,
    mimeType: asset.mimeType,
    fileSize: asset.fileSize,
    takenAt: parseExifDateTime(asset.exif?.DateTimeOriginal),
  };
}

/** Returns the upright size of an image. The picker's own size is 0 when the system omits it. */
export async function measureImage(uri: string): Promise<ImageSize> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  context.release();
  image.release();
  return size;
}

/** expo-image-manipulator can draw a background only on web. */
export function fillTransparentAreas(_context: ImageManipulatorContext, _size: ImageSize): void {}

export async function appendFile(form: FormData, field: string, uri: string, name: string) {
  // React Native streams a part of this shape from disk. The DOM's types do not describe it.
  form.append(field, { uri, name, type: 'application/octet-stream' } as unknown as Blob);
}
