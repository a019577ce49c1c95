import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CardList } from '@/components/ui/CardList';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMembers } from '@/hooks/useMembers';
import type { Member } from '@/services/api/generated';
import { spacing } from '@/theme';

import { roleDetails } from './roleDetails';

/** Lists the current group's members with their roles. */
export function MemberList() {
  const membersQuery = useMembers();
  return (
    <QueryView query={membersQuery}>
      {(members) => (
        <CardList
          data={members}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => <MemberCard member={item} />}
          onRefresh={membersQuery.refetch}
        />
      )}
    </QueryView>
  );
}

function MemberCard({ member }: { member: Member }) {
  const isCurrentUser = useCurrentUser().id === member.userId;
  return (
    <ListCard>
      <ListRow
        title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
        subtitle={member.email}
        leading={<Avatar name={member.displayName} url={member.avatarUrl} size={40} />}
        onPress={() => router.push(`/members/${member.userId}`)}
      >
        {member.roles.length > 0 && (
          <View style={styles.badges}>
            {member.roles.map((role) => (
              <Badge key={role} label={roleDetails[role].label} tone={roleDetails[role].tone} />
            ))}
          </View>
        )}
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
});
