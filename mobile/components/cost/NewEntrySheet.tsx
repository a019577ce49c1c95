import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { showToast } from '@/components/ui/Toast';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useCreateLedgerEntry, useUpdateLedgerEntry } from '@/hooks/useLedger';
import type { LedgerEntryType, MemberBalances } from '@/services/api/generated';
import { toDeviceDate } from '@/utils/dates';

import { EntryFields } from './EntryFields';
import { type EntryFormValues, getSettlementValues, toEntryInput } from './entryFormValues';
import { entryTypeDetails } from './entryTypeDetails';

type NewEntrySheetProps = {
  type: LedgerEntryType;
  member?: MemberBalances;
  defaultCurrency: string;
  isOpen: boolean;
  onClose: () => void;
};

export function NewEntrySheet({
  type,
  member,
  defaultCurrency,
  ...sheetProps
}: NewEntrySheetProps) {
  const groupId = useCurrentGroup().id;
  const createEntry = useCreateLedgerEntry();
  const updateEntry = useUpdateLedgerEntry();
  // Every attempt sends the same ID, so a retry after a lost response cannot record twice.
  const [entryId] = useState(() => randomUUID());
  const form = useForm<EntryFormValues>({
    defaultValues: {
      type,
      userId: member?.userId ?? '',
      amount: '',
      currency: defaultCurrency,
      date: toDeviceDate(new Date()),
      note: '',
      ...(type === 'payment' && getSettlementValues(member)),
    },
  });

  function offerAmountOwed(nextMember?: MemberBalances, previousMember?: MemberBalances) {
    const isAmountEdited = form.getValues('amount') !== getSettlementValues(previousMember).amount;
    if (type !== 'payment' || isAmountEdited) return;
    form.setValues(getSettlementValues(nextMember));
    form.clearErrors('amount');
  }

  async function saveEntry(values: EntryFormValues) {
    const body = toEntryInput(values);
    const isRetry = createEntry.status !== 'idle';
    const { version } = await createEntry.mutateAsync({
      path: { groupId },
      body: { ...body, id: entryId },
    });
    // The server may have kept an earlier attempt, which lacks the edits made since.
    if (isRetry) await updateEntry.mutateAsync({ path: { entryId }, body: { ...body, version } });
    showToast(entryTypeDetails[type].createdMessage);
  }

  return (
    <FormSheet
      title={entryTypeDetails[type].createLabel}
      form={form}
      onSubmit={saveEntry}
      {...sheetProps}
    >
      <EntryFields
        control={form.control}
        memberName={member?.displayName}
        onMemberChange={offerAmountOwed}
      />
    </FormSheet>
  );
}
