import { router } from 'expo-router';

import { CommunityIcon } from '@/components/community/CommunityIcon';
import { describeGroups } from '@/components/community/describeGroups';
import { NoCommunityState } from '@/components/community/NoCommunityState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useCommunity } from '@/hooks/useCommunity';
import type { Community } from '@/services/api/generated';

import { PostFeed } from './PostFeed';

/** The posts of the current group's community, or an explanation when it is in none. */
export function CommunityFeed() {
  return (
    <QueryView query={useCommunity()}>
      {(community) =>
        community ? (
          <PostFeed audience="community" header={<CommunityLink community={community} />} />
        ) : (
          <NoCommunityState />
        )
      }
    </QueryView>
  );
}

function CommunityLink({ community }: { community: Community }) {
  return (
    <ListCard>
      <ListRow
        title={community.name}
        subtitle={describeGroups(community)}
        leading={<CommunityIcon />}
        onPress={() => router.push('/community')}
      />
    </ListCard>
  );
}
