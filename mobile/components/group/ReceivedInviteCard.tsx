import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { useAcceptInvite } from '@/hooks/useInvites';
import { getErrorMessage } from '@/services/api/errors';
import type { InvitePreview } from '@/services/api/generated';

/** An invite to the user's address, for someone who signed in without opening its email. */
export function ReceivedInviteCard({ invite }: { invite: InvitePreview }) {
  const acceptInvite = useAcceptInvite();

  function joinGroup() {
    acceptInvite.mutate(
      { path: { token: invite.token } },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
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
