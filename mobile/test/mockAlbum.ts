import type { Album, Photo } from '@/services/api/generated';

import { buildAlbum } from './builders/album';
import { mockApi } from './mockApi';

/** Answers the album queries for a group whose only album holds `photos`. */
export function mockAlbum(photos: Photo[] = [], overrides: Partial<Album> = {}): void {
  const album = buildAlbum({ photoCount: photos.length, ...overrides });
  mockApi('listAlbums', { items: [album] });
  mockApi('getAlbum', album);
  mockApi('listPhotos', { items: photos });
  mockApi('getPhoto', ({ path }) => photos.filter(({ id }) => id === path.photoId)[0]);
}
