import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { HourlyChart, type HourlyChartProps } from './HourlyChart';

/** A chart under its title and the day's summary. */
export function ChartCard({ series, currentTime }: HourlyChartProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text bold role="heading">
          {series.title}
        </Text>
        <Text variant="label" tone="muted">
          {series.summary ?? 'No forecast'}
        </Text>
      </View>
      {series.summary !== undefined && <HourlyChart series={series} currentTime={currentTime} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
