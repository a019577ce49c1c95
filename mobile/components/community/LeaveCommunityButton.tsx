import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useLeaveCommunity } from '@/hooks/useCommunity';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Community } from '@/services/api/generated';

export function LeaveCommunityButton({ community }: { community: Community }) {
  const groupId = useCurrentGroup().id;
  const leaveCommunity = useLeaveCommunity();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleLeave() {
    await leaveCommunity.mutateAsync({ path: { groupId } });
    showToast(`Your family left ${community.name}`);
  }

  return (
    <>
      <Button variant="danger" label="Leave community" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Leave ${community.name}?`}
        message="Your whole family stops seeing the other families’ posts. Your family’s own community posts move to its family board."
        confirmLabel="Leave"
        onConfirm={handleLeave}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
