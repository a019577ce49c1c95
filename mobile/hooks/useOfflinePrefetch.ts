import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createContactsQuery } from '@/hooks/useContacts';
import { useGroups } from '@/hooks/useGroups';
import { createGuidesQuery } from '@/hooks/useGuides';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createPropertiesQuery } from '@/hooks/useProperties';
import type { Guide } from '@/services/api/generated';
import { prefetchPhotos } from '@/services/media/imageCache';
import { listPhotoKeys } from '@/utils/guidePhotos';

/** Keeps the guides, guide photos and contacts of every group on the device, opened or not. */
export function useOfflinePrefetch(): void {
  const groupIds = useGroups().data?.map(({ id }) => id) ?? [];
  const isOnline = useIsOnline();
  useQueries({ queries: groupIds.map(createPropertiesQuery) });
  useQueries({ queries: groupIds.map(createContactsQuery) });
  const photoKeys = useQueries({
    queries: groupIds.map(createGuidesQuery),
    combine: collectPhotoKeys,
  });

  // A returning connection retries failed downloads, and leaving a group erases the image cache.
  useEffect(() => {
    const controller = new AbortController();
    prefetchPhotos(photoKeys, controller.signal).catch(console.warn);
    return () => controller.abort();
  }, [photoKeys, isOnline, groupIds.length]);
}

function collectPhotoKeys(queries: UseQueryResult<Guide[]>[]): string[] {
  return queries.flatMap(({ data: guides = [] }) => guides.flatMap(listPhotoKeys));
}
