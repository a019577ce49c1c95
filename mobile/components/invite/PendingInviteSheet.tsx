import { useState } from 'react';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ShareLink } from '@/components/ui/ShareLink';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useRevokeInvite } from '@/hooks/useGroupInvites';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Invite } from '@/services/api/generated';

import { describeInvite } from './describeInvite';

type PendingInviteSheetProps = { invite: Invite; onClosed: () => void };

/** Shares or revokes one invite. It opens when it is mounted. */
export function PendingInviteSheet({ invite, onClosed }: PendingInviteSheetProps) {
  const group = useCurrentGroup();
  const revokeInvite = useRevokeInvite();
  const [isOpen, setIsOpen] = useState(true);
  const { title, expiryText } = describeInvite(invite);

  async function handleRevoke() {
    await revokeInvite.mutateAsync({ path: { inviteId: invite.id } });
    showToast('Invite revoked');
    setIsOpen(false);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)} onClosed={onClosed}>
      <Text tone="muted">
        {invite.kind === 'email'
          ? 'Works once, for this address only.'
          : 'Anyone who has this link can join.'}{' '}
        {expiryText}.
      </Text>
      <ShareLink url={invite.url} message={`Join ${group.name} on Kinstay:`} />
      <ConfirmButton
        label="Revoke invite"
        title="Revoke this invite?"
        message="Its link stops working at once. Anyone who has already joined stays in the family."
        confirmLabel="Revoke"
        onConfirm={handleRevoke}
      />
    </Sheet>
  );
}
