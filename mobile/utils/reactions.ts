import type { Emoji, ReactionCount } from '@/services/api/generated';

export type ReactionChange = { emoji: Emoji; hasReacted: boolean };

/** Returns `reactions` after the user's `change`. A change that they already include is ignored. */
export function applyReactionChange(
  reactions: ReactionCount[],
  { emoji, hasReacted }: ReactionChange,
): ReactionCount[] {
  const current = reactions.find((reaction) => reaction.emoji === emoji);
  if (!current) return hasReacted ? [...reactions, { emoji, count: 1, hasReacted }] : reactions;
  if (current.hasReacted === hasReacted) return reactions;
  const changed = { emoji, hasReacted, count: current.count + (hasReacted ? 1 : -1) };
  return reactions
    .map((reaction) => (reaction === current ? changed : reaction))
    .filter(({ count }) => count > 0);
}
