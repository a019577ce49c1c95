import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing, useTheme } from '@/theme';

type CalendarLinkRowProps = { title: string; detail: string; href: Href; leading?: ReactNode };

/** A full-width row under the calendar's grid that opens another screen. */
export function CalendarLinkRow({ title, detail, href, leading }: CalendarLinkRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={() => router.push(href)}
      style={[styles.row, { borderTopColor: colors.border }]}
    >
      {leading}
      <View style={styles.text}>
        <Text bold variant="label">
          {title}
        </Text>
        <Text variant="label" tone="muted">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
