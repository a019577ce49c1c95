import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCommunity, useJoinCommunity } from '@/hooks/useCommunity';
import { useCurrentGroup, useGroups } from '@/hooks/useGroups';
import { getErrorMessage } from '@/services/api/errors';
import type { CommunityInvitePreview } from '@/services/api/generated';
import { isAdmin } from '@/utils/roles';

type CommunityInviteOfferProps = { token: string; preview: CommunityInvitePreview };

/** Describes a valid invite, and lets an admin accept it for the current group. */
export function CommunityInviteOffer({ token, preview }: CommunityInviteOfferProps) {
  const group = useCurrentGroup();
  const { data: groups = [] } = useGroups();
  const { data: community } = useCommunity();
  const joinCommunity = useJoinCommunity();

  function openBoard() {
    router.dismissTo('/board?audience=community');
  }

  function renderAction() {
    if (community?.id === preview.communityId) {
      return <Button label="Open the community board" onPress={openBoard} />;
    }
    if (!isAdmin(group)) {
      return (
        <Banner
          tone="info"
          title="Only an admin can accept"
          message={`Send this link to an admin of ${group.name}.`}
        />
      );
    }
    return (
      <Button
        label={`Join as ${group.name}`}
        isLoading={joinCommunity.isPending}
        onPress={() =>
          joinCommunity.mutate(
            { path: { groupId: group.id }, body: { token } },
            { onSuccess: openBoard },
          )
        }
      />
    );
  }

  return (
    <>
      <Card>
        <EmptyState
          icon="trail-sign"
          title={`${preview.inviterGroupName} invited your family to ${preview.communityName}`}
          message="Everyone in your family can then read and write community posts. Your calendar, albums and family posts stay private."
        />
      </Card>
      {joinCommunity.error && <Banner tone="danger" title={getErrorMessage(joinCommunity.error)} />}
      {renderAction()}
      {groups
        .filter((other) => other.id !== group.id && isAdmin(other))
        .map(({ id, name }) => (
          <Button
            key={id}
            variant="link"
            label={`Switch to ${name}`}
            onPress={() => router.replace(`/community/${token}?groupId=${id}`)}
          />
        ))}
    </>
  );
}
