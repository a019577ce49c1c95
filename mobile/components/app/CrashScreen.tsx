import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/theme';

/** Replaces the app after a rendering error. It is outside every provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle"
        title="Something went wrong"
        message="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
