import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  addPhotoMutation,
  deletePhotoMutation,
  getPhotoOptions,
  listPhotosInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, getNextCursor } from '@/services/query/paging';
import { ALBUM_QUERIES } from '@/services/realtime/invalidations';

/** Lists the loaded pages of an album's photos, most recently added first. */
export function usePhotos(albumId: string) {
  const path = { albumId };
  return useInfiniteQuery({
    ...listPhotosInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}

export function usePhoto(photoId: string) {
  return useQuery(getPhotoOptions({ path: { photoId } }));
}

export function useAddPhoto() {
  return useMutation({ ...addPhotoMutation(), meta: { invalidates: ALBUM_QUERIES } });
}

export function useDeletePhoto() {
  return useMutation({ ...deletePhotoMutation(), meta: { invalidates: ALBUM_QUERIES } });
}
