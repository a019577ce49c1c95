import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** A strip that is shown while the server cannot be reached. */
export function OfflineNotice() {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.warningTint }]}
    >
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text bold variant="caption" tone="warning">
        You are offline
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
});
