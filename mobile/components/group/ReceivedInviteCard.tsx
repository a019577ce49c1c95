import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/showErrorToast';
import { useAcceptInvite } from '@/hooks/useInvites';
import type { InvitePreview } from '@/services/api/generated';

/** An invite to the user's address, for someone who signed in without opening its email. */
export function ReceivedInviteCard({ invite }: { invite: InvitePreview }) {
  const acceptInvite = useAcceptInvite();

  function joinGroup() {
    acceptInvite.mutate({ path: { token: invite.token } }, { onError: showErrorToast });
  }

  return (
    <ListCard>
      <ListRow
        title={invite.groupName}
        subtitle={`${invite.inviterName} invited you`}
        leading={<IconTile icon="mail-open" />}
        control={
          <Button
            label="Join"
            accessibilityLabel={`Join ${invite.groupName}`}
            isLoading={acceptInvite.isPending}
            onPress={joinGroup}
          />
        }
      />
    </ListCard>
  );
}
