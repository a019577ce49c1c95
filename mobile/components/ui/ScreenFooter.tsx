import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, spacing, useTheme } from '@/theme';

type ScreenFooterProps = { children: ReactNode; onLayout: ViewProps['onLayout'] };

/** The bar at the bottom of a screen, which stays above the home indicator and the keyboard. */
export function ScreenFooter({ children, onLayout }: ScreenFooterProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.footer,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View onLayout={onLayout} style={styles.content}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: {
    ...centeredColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
