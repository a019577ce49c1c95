import { useLocalSearchParams } from 'expo-router';

import { CommunityInviteOffer } from '@/components/community/CommunityInviteOffer';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCommunityInvitePreview } from '@/hooks/useCommunity';
import { getErrorMessage, isPermanentError } from '@/services/api/errors';

/** The page of a community link. Loading it changes nothing. */
export default function CommunityInviteScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useCommunityInvitePreview(token);
  return (
    <Screen header={<ScreenHeader title="Community invite" fallbackHref="/" />}>
      {isPermanentError(query.error) ? (
        <EmptyState
          icon="time"
          title={getErrorMessage(query.error)}
          message="Ask the family that invited you for a new link."
        />
      ) : (
        <QueryView query={query}>
          {(preview) => <CommunityInviteOffer token={token} preview={preview} />}
        </QueryView>
      )}
    </Screen>
  );
}
