import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showToast } from '@/components/ui/Toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useRemoveMember } from '@/hooks/useMembers';
import type { Member } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';
import { isAdmin } from '@/utils/roles';

import { LeaveGroupButton } from './LeaveGroupButton';
import { MemberRemovalButton } from './MemberRemovalButton';
import { MemberRoleList } from './MemberRoleList';
import { MemberRolesSheet } from './MemberRolesSheet';
import { PersonSummary, SUMMARY_AVATAR_SIZE } from './PersonSummary';

/** Shows a member. An admin can change their roles and remove them. */
export function MemberDetail({ member }: { member: Member }) {
  const group = useCurrentGroup();
  const canManage = isAdmin(group);
  const isCurrentUser = useCurrentUser().id === member.userId;
  const removeMember = useRemoveMember();
  const [isEditing, setIsEditing] = useState(false);
  const editAction = { label: 'Change roles', onPress: () => setIsEditing(true) };

  async function handleRemove() {
    await removeMember.mutateAsync({ path: { groupId: group.id, userId: member.userId } });
    showToast(`${member.displayName} removed`);
    navigateBack('/members');
  }

  return (
    <>
      <PersonSummary
        avatar={
          <Avatar name={member.displayName} url={member.avatarUrl} size={SUMMARY_AVATAR_SIZE} />
        }
        displayName={member.displayName}
        email={member.email}
      />
      <SectionHeader title="Roles" action={canManage ? editAction : undefined} />
      <MemberRoleList member={member} />
      {isCurrentUser && <LeaveGroupButton />}
      {canManage && !isCurrentUser && (
        <MemberRemovalButton
          userId={member.userId}
          label="Remove from family"
          dialog={{
            title: `Remove ${member.displayName}?`,
            message: 'They lose access at once. Their past stays and balance are kept.',
            confirmLabel: 'Remove',
          }}
          onConfirm={handleRemove}
        />
      )}
      <MemberRolesSheet member={member} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
