import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignedInNote } from '@/components/auth/SignedInNote';
import { CreateGroupSheet } from '@/components/group/CreateGroupSheet';
import { GroupList } from '@/components/group/GroupList';
import { GroupPickerHeader } from '@/components/group/GroupPickerHeader';
import { ReceivedInviteCard } from '@/components/group/ReceivedInviteCard';
import { PasteInviteSheet } from '@/components/invite/PasteInviteSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useGroups } from '@/hooks/useGroups';
import { useReceivedInvites } from '@/hooks/useInvites';
import type { Group } from '@/services/api/generated';
import { spacing } from '@/theme';

export default function GroupPickerScreen() {
  const groupsQuery = useGroups();
  const { data: invites = [], refetch: refetchInvites } = useReceivedInvites();
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);

  function renderGroups(groups: Group[]) {
    if (groups.length > 0) return <GroupList groups={groups} />;
    if (invites.length > 0) return null;
    return (
      <EmptyState
        icon="people"
        title="You’re not in a family yet"
        message="Create one for the place that you share, or join with a relative’s invite link."
      />
    );
  }

  return (
    <Screen
      header={<GroupPickerHeader />}
      onRefresh={() => Promise.all([groupsQuery.refetch(), refetchInvites()])}
    >
      {invites.map((invite) => (
        <ReceivedInviteCard key={invite.token} invite={invite} />
      ))}
      <QueryView query={groupsQuery}>{renderGroups}</QueryView>
      <Button
        variant={invites.length > 0 || groupsQuery.data?.length ? 'secondary' : 'primary'}
        icon="add"
        label="Create a family"
        onPress={() => setOpenSheet('create')}
      />
      <Button
        variant="secondary"
        icon="link"
        label="Paste an invite link"
        onPress={() => setOpenSheet('join')}
      />
      <View style={styles.account}>
        <SignedInNote />
      </View>
      <CreateGroupSheet isOpen={openSheet === 'create'} onClose={() => setOpenSheet(null)} />
      <PasteInviteSheet
        route="invite"
        isOpen={openSheet === 'join'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: 'auto', paddingTop: spacing.xl },
});
