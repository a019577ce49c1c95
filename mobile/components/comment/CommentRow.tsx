import { StyleSheet, View } from 'react-native';

import { Byline } from '@/components/content/Byline';
import { ContentMenu } from '@/components/content/ContentMenu';
import { LinkedText } from '@/components/content/LinkedText';
import { ReactionBar } from '@/components/content/ReactionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useDeleteComment } from '@/hooks/useComments';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Comment } from '@/services/api/generated';
import { spacing } from '@/theme';

export type CommentRowProps = {
  comment: Comment;
  showsGroupName: boolean;
  onReply: (comment: Comment) => void;
  onEdit: (comment: Comment) => void;
};

export function CommentRow({ comment, showsGroupName, onReply, onEdit }: CommentRowProps) {
  const { author } = comment;
  const isOwn = useCurrentUser().id === author.id;
  const deleteComment = useDeleteComment();
  const target = { targetType: 'comment', targetId: comment.id } as const;
  const ownActions = {
    onEdit: () => onEdit(comment),
    deletion: {
      message: 'It is deleted for everyone. Any replies stay.',
      onConfirm: () => deleteComment.mutateAsync({ path: { commentId: comment.id } }),
    },
  };

  return (
    <View>
      <View style={styles.header}>
        <Avatar name={author.displayName} url={author.avatarUrl} size={32} />
        <Byline item={comment} showsGroupName={showsGroupName} isCompact />
        <ContentMenu target={target} author={author} {...(isOwn && ownActions)} />
      </View>
      <LinkedText text={comment.body} selectable />
      <ReactionBar target={target} reactions={comment.reactions}>
        <Button
          variant="link"
          label="Reply"
          accessibilityLabel={`Reply to ${author.displayName}`}
          onPress={() => onReply(comment)}
        />
      </ReactionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.md },
});
