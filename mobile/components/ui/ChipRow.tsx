import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';

type ChipRowProps = { action?: ButtonAction; children: ReactNode };

/** Chips that wrap, so that none is hidden, with an optional link at their right. */
export function ChipRow({ action, children }: ChipRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.chips}>{children}</View>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets extend into the gaps around the row.
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, marginVertical: -6 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  action: { alignItems: 'flex-end' },
});
