import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import type { Balance } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatMoney, getAbsoluteAmount, getAmountSign } from '@/utils/money';

/** A longer amount does not fit a small phone in `brand` type, and a browser cannot shrink text. */
const MAX_BRAND_AMOUNT_LENGTH = 8;

type BalanceCardProps = { balances: Balance[]; debtLabel: string; creditLabel: string };

/** Summarizes a ledger in each of its currencies. An empty ledger has no card. */
export function BalanceCard({ balances, debtLabel, creditLabel }: BalanceCardProps) {
  if (balances.length === 0) return null;
  const labelsBySign = { [-1]: creditLabel, 0: 'All settled', 1: debtLabel };
  return (
    <ListCard>
      {balances.map(({ currency, amount, charged, paid }) => (
        <View key={currency} accessible role="summary" style={styles.balance}>
          <Text variant="overline" tone="muted">
            {labelsBySign[getAmountSign(amount)]}
          </Text>
          <Text
            variant={getAbsoluteAmount(amount).length > MAX_BRAND_AMOUNT_LENGTH ? 'title' : 'brand'}
            tone={getAmountSign(amount) < 0 ? 'success' : 'default'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(getAbsoluteAmount(amount), currency)}
          </Text>
          <Text variant="label" tone="muted">
            {formatMoney(charged, currency)} charged · {formatMoney(paid, currency)} paid
          </Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  balance: { gap: 2, paddingVertical: spacing.lg },
});
