import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing, useTheme } from '@/theme';
import type { Thread } from '@/utils/commentThreads';

import { CommentRow, type CommentRowProps } from './CommentRow';

type ThreadCardProps = Omit<CommentRowProps, 'comment'> & { thread: Thread };

/** A comment and its replies. */
export function ThreadCard({ thread, ...rowProps }: ThreadCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {thread.firstComment ? (
        <CommentRow comment={thread.firstComment} {...rowProps} />
      ) : (
        <Text variant="label" tone="muted" style={styles.placeholder}>
          This comment was deleted or is hidden.
        </Text>
      )}
      {thread.replies.length > 0 && (
        <View style={[styles.replies, { borderColor: colors.border }]}>
          {thread.replies.map((reply) => (
            <CommentRow key={reply.id} comment={reply} {...rowProps} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  placeholder: { paddingVertical: spacing.sm, fontStyle: 'italic' },
  replies: {
    marginVertical: spacing.xs,
    marginLeft: spacing.lg,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
  },
});
