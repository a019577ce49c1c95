import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { parseAmount } from '@/utils/parseAmount';

type FormAmountFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  currency: string;
  hint?: string;
};

/** A field for an amount of `currency`. Its value is the typed text, which `parseAmount` accepts. */
export function FormAmountField<Values extends FieldValues>({
  label,
  currency,
  ...props
}: FormAmountFieldProps<Values>) {
  return (
    <FormTextField
      label={`${label} (${currency})`}
      inputMode="decimal"
      selectTextOnFocus
      submitsForm
      rules={{ validate: (text) => parseAmount(text, currency).error }}
      {...props}
    />
  );
}
