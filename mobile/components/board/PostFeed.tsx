import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryView } from '@/components/ui/QueryView';
import { usePosts } from '@/hooks/usePosts';
import type { Audience, Post } from '@/services/api/generated';
import { loadNextPage } from '@/services/query/paging';
import { spacing } from '@/theme';

import { PostCard } from './PostCard';

type PostFeedProps = { audience: Audience; header?: ReactNode };

/** The posts for one audience. The next page loads as the end comes near. */
export function PostFeed({ audience, header }: PostFeedProps) {
  const query = usePosts(audience);
  return (
    <QueryView query={query}>
      {(posts) => (
        <CardList
          data={posts}
          renderItem={renderPost}
          initialNumToRender={5}
          ListHeaderComponent={header ? <>{header}</> : null}
          ListEmptyComponent={
            <EmptyState
              icon="chatbubbles"
              title="No posts yet"
              message={`Share news, questions and plans with your ${audience}.`}
              action={{
                label: 'Write a post',
                onPress: () => router.push(`/posts/new?audience=${audience}`),
              }}
            />
          }
          ListFooterComponent={<NextPageButton query={query} label="Show older posts" />}
          onEndReached={() => loadNextPage(query)}
          onRefresh={query.refetch}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

function renderPost({ item }: { item: Post }) {
  return <PostCard post={item} variant="feed" />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
