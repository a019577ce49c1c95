import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { spacing } from '@/theme';

/** Places its `Column` children side by side in a wide window, and in sequence otherwise. */
export function Columns({ children }: PropsWithChildren) {
  return useIsWideLayout() ? <View style={styles.columns}>{children}</View> : children;
}

export function Column({ children }: PropsWithChildren) {
  return useIsWideLayout() ? <View style={styles.column}>{children}</View> : children;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  column: { flex: 1, gap: spacing.md },
});
