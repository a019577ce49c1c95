import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { useProperties } from '@/hooks/useProperties';
import { usePushPermission, useRequestPushPermission } from '@/hooks/usePush';
import { setPushPromptStatus, usePushPromptStore } from '@/stores/pushPrompt';
import { spacing } from '@/theme';

/** Explains push before the system asks for it, once the group has a property to hear about. */
export function PushPrompt() {
  const isPending = usePushPromptStore((state) => state.status === 'pending');
  const permission = usePushPermission();
  const { data: properties = [] } = useProperties();

  if (!isPending || permission !== 'undetermined' || properties.length === 0) return null;
  return <PushPromptCard />;
}

function PushPromptCard() {
  const { data: settings } = useNotificationSettings();
  const requestPermission = useRequestPushPermission();

  if (!settings?.pushAvailable) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="notifications" />}
        title="Don’t miss your turn"
        subtitle="Hear when it’s your turn to book, when dates come free, and the day before a stay."
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Not now"
          onPress={() => setPushPromptStatus('dismissed')}
          style={styles.button}
        />
        <Button
          label="Notify me"
          isLoading={requestPermission.isPending}
          onPress={requestPermission.mutate}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
