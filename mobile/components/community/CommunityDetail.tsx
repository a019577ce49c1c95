import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUpdateCommunity } from '@/hooks/useCommunity';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Community } from '@/services/api/generated';
import { isAdmin } from '@/utils/roles';

import { CommunityIcon } from './CommunityIcon';
import { CommunityInviteCard } from './CommunityInviteCard';
import { CommunityNameSheet } from './CommunityNameSheet';
import { LeaveCommunityButton } from './LeaveCommunityButton';

/** The groups in the current group's community, with an admin's actions. */
export function CommunityDetail({ community }: { community: Community }) {
  const group = useCurrentGroup();
  const updateCommunity = useUpdateCommunity();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={community.name}
          subtitle="Shares community posts and nothing else"
          leading={<CommunityIcon />}
          control={
            isAdmin(group) && (
              <Button variant="link" label="Rename" onPress={() => setIsRenaming(true)} />
            )
          }
        />
      </ListCard>
      <SectionHeader title="Families" />
      <ListCard>
        <ListRow
          title={group.name}
          leading={<Avatar name={group.name} />}
          trailing={<Badge label="Yours" />}
        />
        {community.otherGroupNames.map((name, index) => (
          <ListRow key={index} title={name} leading={<Avatar name={name} />} />
        ))}
      </ListCard>
      {isAdmin(group) && (
        <>
          <SectionHeader title="Invite a family" />
          <CommunityInviteCard community={community} />
          <LeaveCommunityButton community={community} />
        </>
      )}
      <CommunityNameSheet
        isOpen={isRenaming}
        title="Rename for every family"
        name={community.name}
        onSubmit={(body) => updateCommunity.mutateAsync({ path: { groupId: group.id }, body })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
