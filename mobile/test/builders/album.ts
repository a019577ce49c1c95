import type { Album, Photo } from '@/services/api/generated';

import { buildUser } from './user';

export function buildAlbum(overrides: Partial<Album> = {}): Album {
  return {
    id: 'album-1',
    title: 'Midsummer',
    year: 2027,
    photoCount: 0,
    canEdit: true,
    canDelete: true,
    ...overrides,
  };
}

/** Returns `photo-<number>` of the default album, added by the default user. */
export function buildPhoto(number: number, overrides: Partial<Photo> = {}): Photo {
  const { id: uploaderId, displayName: uploaderDisplayName } = buildUser();
  return {
    id: `photo-${number}`,
    albumId: buildAlbum().id,
    uploaderId,
    uploaderDisplayName,
    storageKey: `key-${number}`,
    width: 2048,
    height: 1536,
    createdAt: '2027-06-28T12:00:00Z',
    reactions: [],
    commentCount: 0,
    ...overrides,
  };
}
