import { useMutation, useMutationState } from '@tanstack/react-query';

import {
  addReaction,
  removeReaction,
  type Emoji,
  type ReactionCount,
} from '@/services/api/generated';
import { ALBUM_QUERIES, POST_QUERIES } from '@/services/realtime/invalidations';
import type { ContentTarget } from '@/utils/contentTarget';
import { applyReactionChange, type ReactionChange } from '@/utils/reactions';

const QUERIES_BY_TYPE = {
  post: POST_QUERIES,
  photo: ALBUM_QUERIES,
  comment: ['listComments'],
} as const;

/**
 * Returns `savedReactions` with the user's pending changes applied, so that a press shows at once
 * and a failed one disappears.
 */
export function useReactions(target: ContentTarget, savedReactions: ReactionCount[]) {
  const mutationKey = ['reaction', target];
  const { mutateAsync } = useMutation({
    mutationKey,
    // Mutations in one scope run in order, so the last of several quick presses wins.
    scope: { id: target.targetId },
    mutationFn: ({ emoji, hasReacted }: ReactionChange) =>
      (hasReacted ? addReaction : removeReaction)({ path: { ...target, emoji } }),
    meta: { invalidates: QUERIES_BY_TYPE[target.targetType] },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as ReactionChange,
  });
  const reactions = pendingChanges.reduce(applyReactionChange, savedReactions);
  const ownEmojis = reactions.filter(({ hasReacted }) => hasReacted).map(({ emoji }) => emoji);

  return {
    reactions,
    ownEmojis,
    toggleReaction: (emoji: Emoji) =>
      mutateAsync({ emoji, hasReacted: !ownEmojis.includes(emoji) }),
  };
}
