import { useLocalSearchParams } from 'expo-router';

import { MemberDetail } from '@/components/member/MemberDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMembers } from '@/hooks/useMembers';

export default function MemberScreen() {
  const params = useLocalSearchParams<{ userId: string }>();
  const membersQuery = useMembers();
  const member = membersQuery.data?.find(({ userId }) => userId === params.userId);
  return (
    <Screen
      header={<ScreenHeader title="Family member" fallbackHref="/members" />}
      onRefresh={membersQuery.refetch}
    >
      <QueryView query={membersQuery}>
        {() =>
          member ? (
            <MemberDetail member={member} />
          ) : (
            <EmptyState icon="person" title="This person is no longer in the family" />
          )
        }
      </QueryView>
    </Screen>
  );
}
