import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/showErrorToast';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useUnblockUser } from '@/hooks/useBlocks';
import type { BlockedUser } from '@/services/api/generated';

export function BlockedUserList({ users }: { users: BlockedUser[] }) {
  const unblockUser = useUnblockUser();

  async function handleUnblock({ id, displayName }: BlockedUser) {
    await unblockUser.mutateAsync({ path: { userId: id } });
    showToast(`${displayName} is unblocked`);
  }

  if (users.length === 0) {
    return (
      <EmptyState
        icon="ban"
        title="You haven’t blocked anyone"
        message="To block someone, open the menu on one of their posts, comments or photos."
      />
    );
  }
  return (
    <>
      <Text variant="label" tone="muted">
        You don’t see these people’s posts, comments or photos. Their stays are still on the
        calendar.
      </Text>
      <ListCard>
        {users.map((user) => (
          <ListRow
            key={user.id}
            title={user.displayName}
            leading={<Avatar name={user.displayName} />}
            control={
              <Button
                variant="link"
                label="Unblock"
                accessibilityLabel={`Unblock ${user.displayName}`}
                onPress={() => handleUnblock(user).catch(showErrorToast)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
