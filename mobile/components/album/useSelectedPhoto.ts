import { useEffect, useState } from 'react';

import { usePhotos } from '@/hooks/usePhotos';

/** The next page loads when fewer photos than this are left after the selected one. */
const PREFETCH_DISTANCE = 10;

/**
 * Tracks the selected photo while the album changes around it. When that photo is deleted or hidden,
 * its neighbour is selected. `index` is -1 until `initialPhotoId` is found, and in an empty album.
 */
export function useSelectedPhoto(albumId: string, initialPhotoId: string) {
  const query = usePhotos(albumId);
  const { data: photos = [], hasNextPage, fetchNextPage, fetchStatus, isError } = query;
  const [selection, setSelection] = useState({ photoId: initialPhotoId, index: -1 });

  function selectIndex(nextIndex: number) {
    const photo = photos.at(nextIndex);
    if (photo) setSelection({ photoId: photo.id, index: nextIndex });
  }

  const foundIndex = photos.findIndex(({ id }) => id === selection.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);
  if (index >= 0 && foundIndex !== selection.index) selectIndex(index);

  const needsNextPage = hasNextPage && (index < 0 || photos.length - index < PREFETCH_DISTANCE);
  useEffect(() => {
    if (needsNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [needsNextPage, fetchStatus, isError, fetchNextPage, photos.length]);

  const isMissing = index < 0 && query.isSuccess && !hasNextPage && fetchStatus === 'idle';
  return { query, photos, index, isMissing, selectIndex };
}
