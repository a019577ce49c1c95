import { CommunityDetail } from '@/components/community/CommunityDetail';
import { NoCommunityState } from '@/components/community/NoCommunityState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCommunity } from '@/hooks/useCommunity';

export default function CommunityScreen() {
  const query = useCommunity();
  return (
    <Screen
      header={<ScreenHeader title="Community" fallbackHref="/more" />}
      // NoCommunityState scrolls itself.
      scrollable={query.data !== null}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(community) =>
          community ? <CommunityDetail community={community} /> : <NoCommunityState />
        }
      </QueryView>
    </Screen>
  );
}
