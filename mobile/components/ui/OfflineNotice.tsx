import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsServerUnreachable } from '@/stores/connection';
import { spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** A strip that is shown while the server cannot be reached. */
export function OfflineNotice() {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();
  if (isOnline && !isServerUnreachable) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.warningTint }]}
    >
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text bold variant="caption" tone="warning" style={styles.text}>
        {isOnline ? 'Reconnecting… This may be out of date' : 'You are offline'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 6,
  },
  text: { flexShrink: 1 },
});
