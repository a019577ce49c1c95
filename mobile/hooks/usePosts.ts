import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useCurrentGroup } from '@/hooks/useGroups';
import type { Audience, PostPage } from '@/services/api/generated';
import {
  createPostMutation,
  deletePostMutation,
  getPostOptions,
  listPostsInfiniteOptions,
  listPostsInfiniteQueryKey,
  updatePostMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, getNextCursor } from '@/services/query/paging';
import { POST_QUERIES } from '@/services/realtime/invalidations';

const meta = { invalidates: POST_QUERIES };

/** Lists the loaded pages of the current group's feed for `audience`, newest first. */
export function usePosts(audience: Audience) {
  const path = { groupId: useCurrentGroup().id };
  return useInfiniteQuery({
    ...listPostsInfiniteOptions({ path, query: { audience } }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}

/** Reads a post, starting from its entry in a feed when that is loaded. */
export function usePost(postId: string) {
  const queryClient = useQueryClient();
  const queryKey = listPostsInfiniteQueryKey({ path: { groupId: useCurrentGroup().id } });
  return useQuery({
    ...getPostOptions({ path: { postId } }),
    placeholderData: () =>
      queryClient
        .getQueriesData<InfiniteData<PostPage>>({ queryKey })
        .flatMap(([, feed]) => (feed ? flattenPages(feed) : []))
        .find(({ id }) => id === postId),
  });
}

export function useCreatePost() {
  return useMutation({ ...createPostMutation(), meta });
}

export function useUpdatePost() {
  return useMutation({ ...updatePostMutation(), meta });
}

export function useDeletePost() {
  return useMutation({ ...deletePostMutation(), meta });
}
