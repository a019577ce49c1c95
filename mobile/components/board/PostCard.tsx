import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';

import { CommentsButton } from '@/components/comment/CommentsButton';
import { Byline } from '@/components/content/Byline';
import { ContentMenu } from '@/components/content/ContentMenu';
import { LinkedText } from '@/components/content/LinkedText';
import { PhotoCollage } from '@/components/content/PhotoCollage';
import { ReactionBar } from '@/components/content/ReactionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDeletePost } from '@/hooks/usePosts';
import type { Post } from '@/services/api/generated';
import { spacing } from '@/theme';

const PREVIEW_LINE_COUNT = 10;

type PostCardProps = {
  post: Post;
  /** In a feed, long text is cut short and the card leads to the post's own screen. */
  variant: 'feed' | 'detail';
  onRemoved?: () => void;
};

export function PostCard({ post, variant, onRemoved }: PostCardProps) {
  const { author } = post;
  const isOwn = useCurrentUser().id === author.id;
  const deletePost = useDeletePost();
  const target = { targetType: 'post', targetId: post.id } as const;
  const ownActions = {
    onEdit: () => router.push(`/posts/${post.id}/edit`),
    deletion: {
      message: 'It is deleted for everyone, with its photos and comments. This can’t be undone.',
      onConfirm: () => deletePost.mutateAsync({ path: { postId: post.id } }),
    },
  };

  function openPost() {
    router.push(`/posts/${post.id}`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={author.displayName} url={author.avatarUrl} />
        <Byline item={post} showsGroupName={post.audience === 'community'} />
        <ContentMenu
          target={target}
          author={author}
          onRemoved={onRemoved}
          {...(isOwn && ownActions)}
        />
      </View>
      {variant === 'feed' && post.body ? (
        // Not a button, which would hide its links from screen readers. They use the one below.
        <Pressable accessible={false} tabIndex={-1} onPress={openPost}>
          <LinkedText text={post.body} numberOfLines={PREVIEW_LINE_COUNT} />
        </Pressable>
      ) : (
        <LinkedText text={post.body} selectable />
      )}
      <PhotoCollage storageKeys={post.photoKeys} />
      <ReactionBar target={target} reactions={post.reactions}>
        {variant === 'feed' && (
          <CommentsButton commentCount={post.commentCount} onPress={openPost} />
        )}
      </ReactionBar>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -spacing.md },
});
