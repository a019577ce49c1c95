import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useLeaveGroup } from '@/hooks/useMembers';

import { MemberRemovalButton } from './MemberRemovalButton';

/** Removes the signed-in user from the current group after a confirmation. */
export function LeaveGroupButton() {
  const user = useCurrentUser();
  const group = useCurrentGroup();
  const leaveGroup = useLeaveGroup();

  async function handleConfirm() {
    await leaveGroup.mutateAsync({ path: { groupId: group.id, userId: user.id } });
  }

  return (
    <MemberRemovalButton
      userId={user.id}
      label="Leave family"
      dialog={{
        title: `Leave ${group.name}?`,
        message: 'You lose access at once, and need a new invite to come back.',
        confirmLabel: 'Leave',
      }}
      onConfirm={handleConfirm}
    />
  );
}
