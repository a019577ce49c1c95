import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { InviteButtons } from '@/components/invite/InviteButtons';
import { PendingInviteList } from '@/components/invite/PendingInviteList';
import { MemberList } from '@/components/member/MemberList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentGroup } from '@/hooks/useGroups';
import { spacing } from '@/theme';
import { isAdmin } from '@/utils/roles';

const SEGMENTS = [
  { value: 'members', label: 'Members' },
  { value: 'invites', label: 'Invitations' },
] as const;

export default function MembersScreen() {
  const canInvite = isAdmin(useCurrentGroup());
  const [segment, setSegment] = useState<'members' | 'invites'>('members');
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Members" fallbackHref="/more" />}
      footer={canInvite && <InviteButtons onCreated={() => setSegment('invites')} />}
    >
      {canInvite && (
        <SegmentedControl
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
          style={styles.segments}
        />
      )}
      {canInvite && segment === 'invites' ? <PendingInviteList /> : <MemberList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginTop: spacing.md, marginHorizontal: spacing.lg },
});
