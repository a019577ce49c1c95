import { useState } from 'react';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useGroupInvites } from '@/hooks/useGroupInvites';
import type { Invite } from '@/services/api/generated';

import { describeInvite } from './describeInvite';
import { PendingInviteSheet } from './PendingInviteSheet';

/** Lists the current group's invites that can still be used. */
export function PendingInviteList() {
  const invitesQuery = useGroupInvites();
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);

  function renderInvite(invite: Invite) {
    const { title, expiryText } = describeInvite(invite);
    return (
      <ListCard>
        <ListRow
          title={title}
          subtitle={expiryText}
          leading={<IconTile icon={invite.kind === 'email' ? 'mail' : 'link'} />}
          onPress={() => setSelectedInvite(invite)}
        />
      </ListCard>
    );
  }

  return (
    <>
      <QueryView query={invitesQuery}>
        {(invites) => (
          <CardList
            data={invites}
            renderItem={({ item }) => renderInvite(item)}
            onRefresh={invitesQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="mail"
                title="No pending invitations"
                message="Invite a relative by email, or share a link in the family chat."
              />
            }
          />
        )}
      </QueryView>
      {selectedInvite && (
        <PendingInviteSheet invite={selectedInvite} onClosed={() => setSelectedInvite(null)} />
      )}
    </>
  );
}
