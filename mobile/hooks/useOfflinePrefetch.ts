import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createContactsQuery } from '@/hooks/useContacts';
import { useGroups } from '@/hooks/useGroups';
import { createGuidesQuery } from '@/hooks/useGuides';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createPropertiesQuery } from '@/hooks/useProperties';
import type { Guide } from '@/services/api/generated';
import { syncOfflinePhotos } from '@/services/media/imageCache';
import { listPhotoKeys } from '@/utils/guidePhotos';

/** Keeps the guides, guide photos and contacts of every group on the device, opened or not. */
export function useOfflinePrefetch(): void {
  const { data: groups } = useGroups();
  const groupIds = groups?.map(({ id }) => id) ?? [];
  const isOnline = useIsOnline();
  useQueries({ queries: groupIds.map(createPropertiesQuery) });
  useQueries({ queries: groupIds.map(createContactsQuery) });
  const { photoKeys, hasAllGuides, updatedAt } = useQueries({
    queries: groupIds.map(createGuidesQuery),
    combine: combineGuideQueries,
  });
  // A sync with only some of the keys would delete the other photos.
  const canSync = groups !== undefined && hasAllGuides;

  // A refetch of the guides or a returning connection retries failed downloads.
  useEffect(() => {
    if (!canSync) return;
    const controller = new AbortController();
    syncOfflinePhotos(photoKeys, controller.signal).catch(console.warn);
    return () => controller.abort();
  }, [canSync, photoKeys, updatedAt, isOnline]);
}

function combineGuideQueries(queries: UseQueryResult<Guide[]>[]) {
  return {
    photoKeys: queries.flatMap(({ data: guides = [] }) => guides.flatMap(listPhotoKeys)),
    hasAllGuides: queries.every(({ data }) => data !== undefined),
    updatedAt: Math.max(0, ...queries.map(({ dataUpdatedAt }) => dataUpdatedAt)),
  };
}
