import { type Control, useController, useWatch } from 'react-hook-form';

import { FormDateField } from '@/components/ui/FormDateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { useBalances } from '@/hooks/useLedger';
import type { MemberBalances } from '@/services/api/generated';

import { describeBalances } from './describeBalances';
import type { EntryFormValues } from './entryFormValues';
import { entryTypeDetails } from './entryTypeDetails';
import { FormAmountField } from './FormAmountField';
import { FormCurrencyField } from './FormCurrencyField';
import { useLedgerCurrencies } from './useLedgerCurrencies';

type EntryFieldsProps = {
  control: Control<EntryFormValues>;
  /** Names the initial member, who has no option once they have left and owe nothing. */
  memberName?: string;
  onMemberChange?: (member?: MemberBalances, previousMember?: MemberBalances) => void;
};

/** The fields of a payment or a manual charge. */
export function EntryFields({ control, memberName, onMemberChange }: EntryFieldsProps) {
  const members = useBalances().data?.items ?? [];
  const hasSingleCurrency = useLedgerCurrencies().length === 1;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const { field, fieldState } = useController({
    control,
    name: 'userId',
    rules: { required: 'Choose someone.' },
  });
  const { memberLabel, noteHint } = entryTypeDetails[type];
  const findMember = (userId: string) => members.find((member) => member.userId === userId);
  const selectedMember = findMember(field.value);

  return (
    <>
      <SelectField
        label={memberLabel}
        options={members.map(({ userId, displayName, balances }) => ({
          value: userId,
          label: displayName,
          description: describeBalances(balances),
        }))}
        value={field.value}
        placeholder={memberName}
        hint={selectedMember && describeBalances(selectedMember.balances)}
        error={fieldState.error?.message}
        onChange={(userId) => {
          field.onChange(userId);
          onMemberChange?.(findMember(userId), selectedMember);
        }}
      />
      <FormAmountField control={control} name="amount" label="Amount" currency={currency} />
      {!hasSingleCurrency && <FormCurrencyField control={control} name="currency" />}
      <FormDateField control={control} name="date" label="Date" />
      <FormTextField control={control} name="note" label="Note" hint={noteHint} submitsForm />
    </>
  );
}
