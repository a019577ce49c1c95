import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/theme';

/** A centered spinner in place of content that is loading. */
export function LoadingState() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
