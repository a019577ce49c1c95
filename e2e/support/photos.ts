import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { pressButton } from './interactions';

type PickedFile = { name: string; mimeType: string; buffer: Buffer };

/** 44° 58′ 12″ as three EXIF rationals. */
export const GPS_LATITUDE = Buffer.from('0000002c000000010000003a000000010000000c00000001', 'hex');

const CAMERA_EXIF_HEX = [
  'ffe10058457869660000', // APP1 segment of 88 bytes, "Exif"
  '4d4d002a000000080002', // big-endian TIFF with two tags
  '011200030000000100060000', // orientation 6
  '88250004000000010000002600000000', // offset of the GPS tags
  '000100020005000000030000003800000000', // offset of GPS_LATITUDE
].join('');

export function createPng(name: string, width = 800, height = 600): PickedFile {
  const image = new PNG({ width, height });
  image.data.fill(Buffer.of(37, 99, 235, 255));
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(image) };
}

/** Returns a 4000×3000 JPEG with orientation 6 and GPS tags, as from a phone held upright. */
export async function createCameraJpeg(page: Page): Promise<PickedFile> {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(CAMERA_EXIF_HEX, 'hex'),
    GPS_LATITUDE,
    jpeg.subarray(2),
  ]);
  return { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses the button that opens the picker, and chooses `files` in it. */
export async function pickPhotos(
  page: Page,
  files: PickedFile[],
  buttonName = 'Add photos',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** Returns the images in `container` that were downloaded with the session token. */
export function getLoadedImages(container: Locator): Locator {
  return container.locator('img[src^="blob:"]');
}
