import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormSheet } from '@/components/ui/FormSheet';
import { useDeleteLedgerEntry, useUpdateLedgerEntry } from '@/hooks/useLedger';
import { getErrorStatus } from '@/services/api/errors';
import type { LedgerEntry } from '@/services/api/generated';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/money';

import { EntryFields } from './EntryFields';
import { type EntryFormValues, toEntryFormValues, toEntryInput } from './entryFormValues';

type EditEntrySheetProps = {
  /** The entry as it was when the sheet opened. */
  entry: LedgerEntry;
  refetchEntries: () => Promise<{ data?: LedgerEntry[] }>;
  isOpen: boolean;
  onClose: () => void;
};

/** Corrects or deletes a payment or a manual charge. */
export function EditEntrySheet({ entry, refetchEntries, ...sheetProps }: EditEntrySheetProps) {
  const updateEntry = useUpdateLedgerEntry();
  const deleteEntry = useDeleteLedgerEntry();
  const [baseEntry, setBaseEntry] = useState(entry);
  const form = useForm({ defaultValues: toEntryFormValues(entry) });
  const { userDisplayName, type, amount, currency, date, version } = baseEntry;
  const path = { entryId: entry.id };
  const amountText = formatMoney(amount, currency);

  async function rebaseOnLatestVersion() {
    const { data: entries } = await refetchEntries();
    const latestEntry = entries?.find(({ id }) => id === entry.id);
    if (!latestEntry) return;
    form.reset(toEntryFormValues(latestEntry), { keepDirtyValues: true });
    setBaseEntry(latestEntry);
  }

  async function saveEntry(values: EntryFormValues) {
    try {
      await updateEntry.mutateAsync({ path, body: { ...toEntryInput(values), version } });
    } catch (error) {
      if (getErrorStatus(error) === 409) await rebaseOnLatestVersion();
      throw error;
    }
  }

  return (
    <FormSheet title={`Edit ${type}`} form={form} onSubmit={saveEntry} {...sheetProps}>
      {version !== entry.version && (
        <Banner
          tone="warning"
          title={`This ${type} is now ${amountText} on ${formatDate(date)}`}
          message="Your own changes are still here. Check them and save again."
        />
      )}
      <EntryFields control={form.control} memberName={userDisplayName} />
      <ConfirmButton
        label={`Delete ${type}`}
        title={`Delete this ${type}?`}
        message={`${userDisplayName} will owe ${amountText} ${type === 'payment' ? 'more' : 'less'}.`}
        confirmLabel="Delete"
        onConfirm={() => deleteEntry.mutateAsync({ path }).then(sheetProps.onClose)}
      />
    </FormSheet>
  );
}
