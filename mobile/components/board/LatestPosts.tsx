import { router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { usePosts } from '@/hooks/usePosts';
import type { Post } from '@/services/api/generated';
import { formatCount } from '@/utils/formatCount';

const MAX_POST_COUNT = 3;

/** Home's section of the newest family and community posts. It shares the Board tab's queries. */
export function LatestPosts() {
  const familyQuery = usePosts('family');
  const { data: communityPosts = [] } = usePosts('community');
  // Posts are not stored on the device, and Home already says that it is offline.
  if (!familyQuery.data && familyQuery.fetchStatus === 'paused') return null;

  return (
    <>
      <SectionHeader
        title="Latest on the board"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all posts',
          onPress: () => router.navigate('/board'),
        }}
      />
      <QueryView query={familyQuery}>
        {(familyPosts) => <LatestPostList posts={[...familyPosts, ...communityPosts]} />}
      </QueryView>
    </>
  );
}

function LatestPostList({ posts }: { posts: Post[] }) {
  if (posts.length === 0) {
    return (
      <ListCard>
        <ListRow
          title="No posts yet"
          subtitle="Write the first one"
          leading={<IconTile icon="chatbubbles" />}
          onPress={() => router.push('/posts/new')}
        />
      </ListCard>
    );
  }
  const latestPosts = [...posts]
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .slice(0, MAX_POST_COUNT);
  return latestPosts.map(({ id, audience, author, body, photoKeys }) => (
    <ListCard key={id}>
      <ListRow
        title={audience === 'community' ? `${author.displayName} · Community` : author.displayName}
        leading={<Avatar name={author.displayName} url={author.avatarUrl} />}
        onPress={() => router.push(`/posts/${id}`)}
      >
        <Text variant="label" tone="muted" numberOfLines={2}>
          {body || `Shared ${formatCount(photoKeys.length, 'photo')}`}
        </Text>
      </ListRow>
    </ListCard>
  ));
}
