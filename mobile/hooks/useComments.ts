import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import {
  createCommentMutation,
  deleteCommentMutation,
  listCommentsInfiniteOptions,
  updateCommentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, getNextCursor } from '@/services/query/paging';
import { CONTENT_QUERIES } from '@/services/realtime/invalidations';
import type { ContentTarget } from '@/utils/contentTarget';

/** Lists the loaded pages of comments and replies on a post or photo, oldest first. */
export function useComments(path: ContentTarget) {
  return useInfiniteQuery({
    ...listCommentsInfiniteOptions({ path }),
    initialPageParam: { path },
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}

export function useCreateComment() {
  return useMutation({ ...createCommentMutation(), meta: { invalidates: CONTENT_QUERIES } });
}

export function useUpdateComment() {
  return useMutation({ ...updateCommentMutation(), meta: { invalidates: ['listComments'] } });
}

export function useDeleteComment() {
  return useMutation({ ...deleteCommentMutation(), meta: { invalidates: CONTENT_QUERIES } });
}
