/** A photo that the user chose on the device. */
export type PickedPhoto = {
  uri: string;
  fileName: string;
  mimeType?: string;
  fileSize?: number;
  /** The camera's own time, as a `LocalDateTime`. */
  takenAt?: string;
};

export type PickResult = { photos: PickedPhoto[]; failure?: 'permissionDenied' | 'loadFailed' };

export type ImageSize = { width: number; height: number };
