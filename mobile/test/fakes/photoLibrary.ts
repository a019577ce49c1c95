import type { ImagePickerAsset } from 'expo-image-picker';

import type { ImageSize } from '@/services/media/types';

import { mockApi } from '../mockApi';

// Importing this file replaces the native picker and image manipulator for the whole test file.

const mockLibrary = {
  isPermissionGranted: true,
  assets: [] as ImagePickerAsset[],
  saveImage: jest.fn<void, [ImageSize & { format: string }]>(),
};

const mockLaunchPicker = jest.fn(async (_options: unknown) =>
  mockLibrary.assets.length > 0
    ? { canceled: false, assets: mockLibrary.assets }
    : { canceled: true, assets: null },
);

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: mockLibrary.isPermissionGranted }),
  launchImageLibraryAsync: (options: unknown) => mockLaunchPicker(options),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (uri: string) => mockManipulatorContext(uri) },
}));

function mockManipulatorContext(uri: string) {
  const { width = 0, height = 0 } = mockLibrary.assets.find((asset) => asset.uri === uri) ?? {};
  let size = { width, height };
  return {
    resize(target: Partial<ImageSize>) {
      const scale = Math.max((target.width ?? 0) / width, (target.height ?? 0) / height);
      size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    },
    async renderAsync() {
      if (width === 0) throw new Error(`Cannot load ${uri}`);
      async function saveAsync({ format }: { format: string }) {
        mockLibrary.saveImage({ ...size, format });
        return { uri: `${uri}.compressed` };
      }
      return { ...size, saveAsync, release() {} };
    },
    release() {},
  };
}

beforeEach(() => {
  mockLibrary.isPermissionGranted = true;
  mockLibrary.assets = [];
});

/** Records the size and format of each compressed photo. */
export const saveImage = mockLibrary.saveImage;

export const launchPicker = mockLaunchPicker;

export function denyPhotoPermission(): void {
  mockLibrary.isPermissionGranted = false;
}

/** Sets what the user chooses in the picker. A photo with a `width` of 0 cannot be decoded. */
export function setPickedPhotos(...photos: (Partial<ImagePickerAsset> & { fileName: string })[]) {
  mockLibrary.assets = photos.map((photo) => ({
    uri: `file:///${photo.fileName}`,
    width: 4000,
    height: 3000,
    ...photo,
  }));
}

/** Answers uploads with the storage keys `upload-1`, `upload-2` and so on. */
export function mockUploads() {
  let uploadCount = 0;
  return mockApi('uploadMedia', () => ({
    items: [{ storageKey: `upload-${++uploadCount}`, width: 2048, height: 1536 }],
  }));
}
