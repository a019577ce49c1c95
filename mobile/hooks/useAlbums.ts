import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import {
  createAlbumMutation,
  deleteAlbumMutation,
  getAlbumOptions,
  listAlbumsOptions,
  updateAlbumMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

function useAlbumListOptions() {
  return listAlbumsOptions({ path: { groupId: useCurrentGroup().id } });
}

/** Lists the albums of the current group by year, newest first. */
export function useAlbums() {
  return useQuery({ ...useAlbumListOptions(), select: ({ items }) => items });
}

/** Reads an album, starting from its entry in the list when that is loaded. */
export function useAlbum(albumId: string) {
  const queryClient = useQueryClient();
  const { queryKey } = useAlbumListOptions();
  return useQuery({
    ...getAlbumOptions({ path: { albumId } }),
    placeholderData: () =>
      queryClient.getQueryData(queryKey)?.items.find(({ id }) => id === albumId),
  });
}

export function useCreateAlbum() {
  return useMutation({ ...createAlbumMutation(), meta: { invalidates: ['listAlbums'] } });
}

export function useUpdateAlbum() {
  return useMutation({
    ...updateAlbumMutation(),
    meta: { invalidates: ['listAlbums', 'getAlbum'] },
  });
}

export function useDeleteAlbum() {
  return useMutation({ ...deleteAlbumMutation(), meta: { invalidates: ['listAlbums'] } });
}
