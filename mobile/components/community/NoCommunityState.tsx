import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PasteInviteSheet } from '@/components/invite/PasteInviteSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useCreateCommunity } from '@/hooks/useCommunity';
import { useCurrentGroup } from '@/hooks/useGroups';
import { spacing } from '@/theme';
import { isAdmin } from '@/utils/roles';

import { CommunityNameSheet } from './CommunityNameSheet';

/** Explains communities to a group that is in none, and lets an admin start or join one. */
export function NoCommunityState() {
  const group = useCurrentGroup();
  const createCommunity = useCreateCommunity();
  const [openSheet, setOpenSheet] = useState<'start' | 'join'>();

  async function startCommunity(body: { name: string }) {
    await createCommunity.mutateAsync({ path: { groupId: group.id }, body });
    router.navigate('/community');
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View>
        <EmptyState
          icon="trail-sign"
          title="Your family isn’t in a community"
          message="A community is a board that you share with neighbouring families. They never see your calendar, albums or family posts."
        />
      </View>
      {isAdmin(group) ? (
        <View style={styles.actions}>
          <Button label="Start a community" onPress={() => setOpenSheet('start')} />
          <Button
            variant="secondary"
            label="Join with a link"
            onPress={() => setOpenSheet('join')}
          />
        </View>
      ) : (
        <Text variant="label" tone="muted" style={styles.note}>
          An admin of {group.name} can start or join one.
        </Text>
      )}
      <CommunityNameSheet
        isOpen={openSheet === 'start'}
        title="Start a community"
        submitLabel="Start"
        onSubmit={startCommunity}
        onClose={() => setOpenSheet(undefined)}
      />
      <PasteInviteSheet
        route="community"
        isOpen={openSheet === 'join'}
        onClose={() => setOpenSheet(undefined)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  actions: { alignSelf: 'center', minWidth: 220, gap: spacing.md },
  note: { paddingHorizontal: spacing.xl, textAlign: 'center' },
});
