import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import type { Estimate, EstimateExtra } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/formatCount';
import { formatMoney, formatShortMoney } from '@/utils/money';

/** Itemises the cost of a booking: its nights, each extra and the total. */
export function EstimateLines({ estimate }: { estimate: Estimate }) {
  const { currency } = estimate;
  const nights = formatCount(estimate.nightCount, 'night');

  function describeFactors({ qty, unit, price }: EstimateExtra) {
    const counts = [qty > 1 && qty, unit === 'perNight' && nights].filter(Boolean);
    return counts.length > 0
      ? [...counts, formatShortMoney(price, currency)].join(' × ')
      : undefined;
  }

  return (
    <View style={styles.lines}>
      <Line
        label={`${nights} × ${formatShortMoney(estimate.nightly, currency)}`}
        amountText={formatMoney(estimate.nightsAmount, currency)}
      />
      {estimate.extras.map((extra) => (
        <Line
          key={extra.extraId}
          label={extra.name}
          detail={describeFactors(extra)}
          amountText={formatMoney(extra.amount, currency)}
        />
      ))}
      <Divider />
      <Line bold label="Total" amountText={formatMoney(estimate.amount, currency)} />
    </View>
  );
}

type LineProps = { label: string; detail?: string; amountText: string; bold?: boolean };

function Line({ label, detail, amountText, bold }: LineProps) {
  return (
    <View accessible style={styles.line}>
      <View style={styles.description}>
        <Text bold={bold}>{label}</Text>
        {detail ? (
          <Text variant="label" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text bold={bold}>{amountText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md },
  description: { flex: 1 },
});
