import type { Comment } from '@/services/api/generated';

/** `firstComment` is absent when it was deleted or is hidden from the user. */
export type Thread = { id: string; firstComment?: Comment; replies: Comment[] };

/** Groups `comments`, which are listed oldest first, into threads. */
export function groupIntoThreads(comments: Comment[]): Thread[] {
  const threads = new Map<string, Thread>();
  for (const comment of comments) {
    const id = comment.parentId ?? comment.id;
    const thread = threads.get(id) ?? { id, replies: [] };
    threads.set(id, thread);
    if (comment.parentId) {
      thread.replies.push(comment);
    } else {
      thread.firstComment = comment;
    }
  }
  return [...threads.values()];
}
