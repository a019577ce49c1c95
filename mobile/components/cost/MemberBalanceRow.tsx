import { router } from 'expo-router';

import { MemberAvatar } from '@/components/member/MemberAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { MemberBalances } from '@/services/api/generated';

import { describeBalances } from './describeBalances';

export function MemberBalanceRow({ member }: { member: MemberBalances }) {
  return (
    <ListRow
      leading={<MemberAvatar userId={member.userId} name={member.displayName} size={40} />}
      title={member.displayName}
      subtitle={describeBalances(member.balances)}
      onPress={() => router.push(`/costs/${member.userId}`)}
    >
      {member.isFormerMember && (
        <Text variant="label" tone="warning">
          No longer in the family
        </Text>
      )}
    </ListRow>
  );
}
