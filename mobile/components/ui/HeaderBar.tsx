import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, sizes, spacing, useTheme } from '@/theme';

type HeaderBarProps = {
  left: ReactNode;
  center: ReactNode;
  right: ReactNode;
  /** The width that `right` needs. Reserving it on both sides centers the middle slot. */
  sideWidth?: number;
};

/** The top bar's surface and three slots, below the status bar. */
export function HeaderBar({ left, center, right, sideWidth = sizes.touchTarget }: HeaderBarProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={styles.row}>
        <View style={[styles.side, { flexBasis: sideWidth }]}>{left}</View>
        <View style={styles.center}>{center}</View>
        <View style={[styles.side, styles.right, { flexBasis: sideWidth }]}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: {
    ...centeredColumn,
    maxWidth: sizes.wideContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: 6,
  },
  // The left side holds one control, so it shrinks before the middle slot does.
  side: {
    flexGrow: 1,
    flexShrink: 10_000,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  center: { flexShrink: 1 },
  right: { flexShrink: 0, justifyContent: 'flex-end' },
});
