import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { radius, spacing, useTheme } from '@/theme';

type CalendarLayoutProps = {
  toolbar: ReactNode;
  /** Shown below the grid, or beside it in a wide window. */
  details?: ReactNode;
  /** The grid. */
  children: ReactNode;
};

export function CalendarLayout({ toolbar, details, children }: CalendarLayoutProps) {
  const { colors } = useTheme();
  const styles = useIsWideLayout() ? wideStyles : narrowStyles;
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={styles.page}>
      <View style={[surface, styles.toolbar]}>{toolbar}</View>
      <View style={styles.body}>
        <View style={[surface, styles.grid]}>{children}</View>
        {details ? <View style={styles.details}>{details}</View> : null}
      </View>
    </View>
  );
}

const narrowStyles = StyleSheet.create({
  page: { flexGrow: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: 2 },
  body: { flexGrow: 1 },
  grid: { borderBottomWidth: 1 },
  details: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});

const wideStyles = StyleSheet.create({
  page: { gap: spacing.lg, padding: spacing.lg },
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  grid: {
    flex: 1,
    paddingTop: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  // A whole number of points keeps the pages of the month grid on whole pixels.
  details: { width: 340, gap: spacing.md },
});
