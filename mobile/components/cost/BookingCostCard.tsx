import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Estimate } from '@/services/api/generated';
import { spacing } from '@/theme';

import { EstimateLines } from './EstimateLines';

export function BookingCostCard({ estimate }: { estimate: Estimate }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" tone="muted">
        Cost
      </Text>
      <EstimateLines estimate={estimate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
