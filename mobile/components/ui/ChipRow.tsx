import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';

type ChipRowProps = {
  /** What happens to the chips that do not fit on one line. */
  overflow: 'scroll' | 'wrap';
  action?: ButtonAction;
  children: ReactNode;
};

/** A row of chips, with an optional link fixed at its right. */
export function ChipRow({ overflow, action, children }: ChipRowProps) {
  return (
    <View style={styles.row}>
      {overflow === 'wrap' ? (
        <View style={[styles.chips, styles.wrap]}>{children}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {children}
        </ScrollView>
      )}
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets extend into the gaps around the row.
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, marginVertical: -6 },
  chips: { columnGap: spacing.sm },
  wrap: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  action: { alignItems: 'flex-end' },
});
