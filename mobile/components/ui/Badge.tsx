import { StyleSheet, View } from 'react-native';

import { getToneColors, radius, spacing, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone };

/** A short status or role on a pastel pill. */
export function Badge({ label, tone = 'primary' }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getToneColors(colors, tone).background }]}>
      <Text bold variant="caption" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
});
