import { BlockedUserList } from '@/components/moderation/BlockedUserList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBlockedUsers } from '@/hooks/useBlocks';

export default function BlockedUsersScreen() {
  const query = useBlockedUsers();
  return (
    <Screen
      header={<ScreenHeader title="Blocked people" fallbackHref="/more" />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(users) => <BlockedUserList users={users} />}</QueryView>
    </Screen>
  );
}
