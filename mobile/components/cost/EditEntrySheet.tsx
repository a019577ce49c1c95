import { useForm } from 'react-hook-form';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormSheet } from '@/components/ui/FormSheet';
import { useDeleteLedgerEntry, useUpdateLedgerEntry } from '@/hooks/useLedger';
import type { LedgerEntry } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';
import { formatAmountInput } from '@/utils/parseAmount';

import { EntryFields } from './EntryFields';
import { type EntryFormValues, toEntryInput } from './entryFormValues';

type EditEntrySheetProps = { entry: LedgerEntry; isOpen: boolean; onClose: () => void };

/** Corrects or deletes a payment or a manual charge. */
export function EditEntrySheet({ entry, ...sheetProps }: EditEntrySheetProps) {
  const { userId, userDisplayName, type, amount, currency, date, note } = entry;
  const path = { entryId: entry.id };
  const updateEntry = useUpdateLedgerEntry();
  const deleteEntry = useDeleteLedgerEntry();
  const form = useForm<EntryFormValues>({
    defaultValues: { userId, type, amount: formatAmountInput(amount), currency, date, note },
  });
  const balanceChange = `${formatMoney(amount, currency)} ${type === 'payment' ? 'more' : 'less'}`;

  return (
    <FormSheet
      title={`Edit ${type}`}
      form={form}
      onSubmit={(values) => updateEntry.mutateAsync({ path, body: toEntryInput(values) })}
      {...sheetProps}
    >
      <EntryFields control={form.control} memberName={userDisplayName} />
      <ConfirmButton
        label={`Delete ${type}`}
        title={`Delete this ${type}?`}
        message={`${userDisplayName} will owe ${balanceChange}.`}
        confirmLabel="Delete"
        onConfirm={() => deleteEntry.mutateAsync({ path }).then(sheetProps.onClose)}
      />
    </FormSheet>
  );
}
