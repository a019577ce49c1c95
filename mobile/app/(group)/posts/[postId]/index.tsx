import { router, useLocalSearchParams } from 'expo-router';

import { PostCard } from '@/components/board/PostCard';
import { CommentScreen } from '@/components/comment/CommentScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePost } from '@/hooks/usePosts';
import { isPermanentError } from '@/services/api/errors';
import { navigateBack } from '@/utils/navigation';

export default function PostDetailScreen() {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);

  if (isPermanentError(query.error)) {
    return (
      <Screen header={<ScreenHeader title="Post" fallbackHref="/board" />}>
        <EmptyState
          icon="chatbubbles"
          title="This post isn’t available"
          message="It may have been deleted or hidden."
          action={{ label: 'Go to the board', onPress: () => router.dismissTo('/board') }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title="Post" fallbackHref="/board" query={query}>
      {(post) => (
        <CommentScreen
          title={post.audience === 'community' ? 'Community post' : 'Family post'}
          fallbackHref={`/board?audience=${post.audience}`}
          target={{ targetType: 'post', targetId: postId }}
          showsGroupNames={post.audience === 'community'}
        >
          <PostCard post={post} variant="detail" onRemoved={() => navigateBack('/board')} />
        </CommentScreen>
      )}
    </QueryScreen>
  );
}
