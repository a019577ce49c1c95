import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useCreateComment, useUpdateComment } from '@/hooks/useComments';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { Comment } from '@/services/api/generated';
import type { ContentTarget } from '@/utils/contentTarget';

export type CommentDraft = ReturnType<typeof useCommentDraft>;

/** Holds the comment or reply that the user is writing on `target`. `onSend` gets its ID. */
export function useCommentDraft(target: ContentTarget, onSend: (commentId: string) => void) {
  const createComment = useCreateComment();
  const updateComment = useUpdateComment();
  const form = useForm({ defaultValues: { body: '' } });
  const [parent, setParent] = useState<Comment>();
  // Every attempt sends the same ID, so a retry after a lost response cannot comment twice.
  const [commentId, setCommentId] = useState(() => randomUUID());

  const submitDraft = useFormSubmit(form, async ({ body }) => {
    const isRetry = createComment.isError;
    onSend(commentId);
    const comment = await createComment.mutateAsync({
      path: target,
      body: { id: commentId, parentId: parent?.id, body },
    });
    // An earlier attempt's comment lacks the edits made since.
    if (isRetry && comment.body !== body.trim()) {
      await updateComment.mutateAsync({ path: { commentId }, body: { body } });
    }
    form.reset();
    setParent(undefined);
    setCommentId(randomUUID());
    Keyboard.dismiss();
  });

  function startReply(comment: Comment) {
    setParent(comment);
    form.setFocus('body');
  }

  function cancelReply() {
    setParent(undefined);
    form.clearErrors();
  }

  return { form, parent, submitDraft, startReply, cancelReply };
}
