import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useUpdateComment } from '@/hooks/useComments';
import type { Comment } from '@/services/api/generated';

type EditCommentSheetProps = { comment: Comment; isOpen: boolean; onClose: () => void };

export function EditCommentSheet({ comment, ...sheetProps }: EditCommentSheetProps) {
  const form = useForm({ defaultValues: { body: comment.body } });
  const updateComment = useUpdateComment();
  return (
    <FormSheet
      title="Edit comment"
      form={form}
      onSubmit={(body) => updateComment.mutateAsync({ path: { commentId: comment.id }, body })}
      {...sheetProps}
    >
      <FormTextField control={form.control} name="body" label="Your comment" multiline autoFocus />
    </FormSheet>
  );
}
