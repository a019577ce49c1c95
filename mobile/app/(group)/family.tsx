import { router } from 'expo-router';
import { useState } from 'react';

import { RenameGroupSheet } from '@/components/group/RenameGroupSheet';
import { LeaveGroupButton } from '@/components/member/LeaveGroupButton';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useTheme } from '@/theme';
import { isAdmin } from '@/utils/roles';

export default function GroupSettingsScreen() {
  const { colors } = useTheme();
  const group = useCurrentGroup();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen header={<ScreenHeader title="Family" fallbackHref="/more" />}>
      <ListCard>
        <ListRow
          title={group.name}
          subtitle="The name that everyone sees"
          leading={<IconTile icon="heart" color={colors.accentPink} />}
          control={
            isAdmin(group) && (
              <Button variant="link" label="Rename" onPress={() => setIsRenaming(true)} />
            )
          }
        />
        <ListRow
          title="Your families"
          subtitle="Switch, create or join"
          leading={<IconTile icon="swap-horizontal" />}
          onPress={() => router.push('/groups')}
        />
      </ListCard>
      <LeaveGroupButton />
      <RenameGroupSheet isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </Screen>
  );
}
