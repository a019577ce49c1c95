import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing, useTheme } from '@/theme';

type ChartTooltipProps = { text: string; x: number; chartWidth: number };

/** A label above a chart. Its spacers keep it over `x` and inside the chart without measuring it. */
export function ChartTooltip({ text, x, chartWidth }: ChartTooltipProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: x }} />
      <View style={[styles.label, { backgroundColor: colors.text }]}>
        <Text bold variant="label" color={colors.surface} maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: chartWidth - x }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: radius.control },
});
