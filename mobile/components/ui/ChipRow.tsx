import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';

type ChipRowProps = { children: ReactNode; action?: ButtonAction };

/** One horizontally scrolling line of chips, with an optional link fixed at its right. */
export function ChipRow({ children, action }: ChipRowProps) {
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets extend into the gaps around the row.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -6 },
  chips: { gap: spacing.sm },
  action: { alignItems: 'flex-end' },
});
