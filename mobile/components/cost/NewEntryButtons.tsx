import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import { useBalances } from '@/hooks/useLedger';
import type { LedgerEntryType } from '@/services/api/generated';
import { spacing } from '@/theme';
import { deviceCurrency } from '@/utils/region';

import { entryTypeDetails } from './entryTypeDetails';
import { NewEntrySheet } from './NewEntrySheet';
import { useLedgerCurrencies } from './useLedgerCurrencies';

/** Starts a charge or a payment for `userId`, or without it for a member still to be selected. */
export function NewEntryButtons({ userId }: { userId?: string }) {
  const members = useBalances(userId).data?.items;
  const [currency = deviceCurrency] = useLedgerCurrencies();
  const editor = useEditorSheet<LedgerEntryType>();
  return (
    <View style={styles.row}>
      {(['charge', 'payment'] as const).map((type) => (
        <Button
          key={type}
          variant={type === 'payment' ? 'primary' : 'secondary'}
          label={entryTypeDetails[type].createLabel}
          disabled={!members}
          onPress={() => editor.open(type)}
          style={styles.button}
        />
      ))}
      {editor.item && (
        <NewEntrySheet
          key={editor.key}
          type={editor.item}
          member={members?.find((member) => member.userId === userId)}
          defaultCurrency={currency}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
