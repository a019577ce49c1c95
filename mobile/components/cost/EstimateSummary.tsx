import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Estimate } from '@/services/api/generated';
import { sizes } from '@/theme';
import { formatShortMoney } from '@/utils/money';

import { EstimateLines } from './EstimateLines';

/** The total beside the booking form's Save button. Pressing it shows each line in full. */
export function EstimateSummary({ estimate }: { estimate: Estimate }) {
  const [isOpen, setIsOpen] = useState(false);
  const { amount, currency, nightCount, nightly, extras } = estimate;
  const terms = [
    `${nightCount} × ${formatShortMoney(nightly, currency)}`,
    ...extras.map((extra) => `${formatShortMoney(extra.amount, currency)} ${extra.name}`),
  ];
  return (
    <>
      <Touchable
        accessibilityHint="Shows the estimate in full"
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <Text variant="section" aria-live="polite">
          {formatShortMoney(amount, currency)}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {terms.join(' + ')}
        </Text>
      </Touchable>
      <Sheet isOpen={isOpen} title="Estimate" onClose={() => setIsOpen(false)}>
        <EstimateLines estimate={estimate} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
