import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenGroup } from '@/hooks/useOpenGroup';
import type { Group } from '@/services/api/generated';
import { useSessionStore } from '@/stores/session';
import { isAdmin } from '@/utils/roles';

export function GroupList({ groups }: { groups: Group[] }) {
  const openGroup = useOpenGroup();
  const selectedGroupId = useSessionStore((state) => state.selectedGroupId);

  return (
    <ListCard>
      {groups.map((group) => (
        <ListRow
          key={group.id}
          title={group.name}
          subtitle={isAdmin(group) ? 'You’re an admin' : 'You’re a member'}
          leading={<Avatar name={group.name} />}
          trailing={
            group.id === selectedGroupId ? <Badge label="Current" tone="primary" /> : undefined
          }
          onPress={() => openGroup(group.id)}
        />
      ))}
    </ListCard>
  );
}
