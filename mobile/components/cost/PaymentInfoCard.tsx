import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CopyButton } from '@/components/ui/CopyButton';
import { Text } from '@/components/ui/Text';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import { useCurrentGroup } from '@/hooks/useGroups';
import { usePaymentInfo } from '@/hooks/usePaymentInfo';
import { spacing } from '@/theme';
import { canManageCosts } from '@/utils/roles';

import { PaymentInfoSheet } from './PaymentInfoSheet';

/** Shows the payment instructions. While there are none, only a financial admin sees it. */
export function PaymentInfoCard() {
  const canManage = canManageCosts(useCurrentGroup());
  const instructions = usePaymentInfo().data?.instructions;
  const editor = useEditorSheet<string>();

  if (instructions === undefined || (!instructions && !canManage)) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          How to pay
        </Text>
        {canManage && (
          <Button
            variant="link"
            label="Edit"
            accessibilityLabel="Edit how to pay"
            onPress={() => editor.open(instructions)}
          />
        )}
        {instructions ? <CopyButton variant="link" label="Copy" text={instructions} /> : null}
      </View>
      {instructions ? (
        <Text selectable>{instructions}</Text>
      ) : (
        <Text tone="muted">Tell the family where to send money, and by when.</Text>
      )}
      <PaymentInfoSheet
        key={editor.key}
        instructions={editor.item}
        isOpen={editor.isOpen}
        onClose={editor.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
