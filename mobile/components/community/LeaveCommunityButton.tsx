import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showToast } from '@/components/ui/Toast';
import { useLeaveCommunity } from '@/hooks/useCommunity';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Community } from '@/services/api/generated';

export function LeaveCommunityButton({ community }: { community: Community }) {
  const groupId = useCurrentGroup().id;
  const leaveCommunity = useLeaveCommunity();

  async function handleLeave() {
    await leaveCommunity.mutateAsync({ path: { groupId } });
    showToast(`Your family left ${community.name}`);
  }

  return (
    <ConfirmButton
      label="Leave community"
      title={`Leave ${community.name}?`}
      message="Your whole family stops seeing the other families’ posts. Your family’s own community posts move to its family board. Comments stay where they were written."
      confirmLabel="Leave"
      onConfirm={handleLeave}
    />
  );
}
