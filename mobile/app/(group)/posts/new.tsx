import { useLocalSearchParams } from 'expo-router';

import { parseAudience } from '@/components/board/AudienceControl';
import { NewPostForm } from '@/components/board/NewPostForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCommunity } from '@/hooks/useCommunity';

export default function NewPostScreen() {
  const { audience } = useLocalSearchParams<{ audience?: string }>();
  return (
    <QueryScreen title="New post" fallbackHref="/board" query={useCommunity()}>
      {(community) => (
        <NewPostForm community={community} initialAudience={parseAudience(audience)} />
      )}
    </QueryScreen>
  );
}
