import { useMemo } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { useCurrencies } from '@/hooks/useRates';
import { formatCurrencyName } from '@/utils/money';

type FormCurrencyFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  hint?: string;
};

export function FormCurrencyField<Values extends FieldValues>({
  control,
  name,
  hint,
}: FormCurrencyFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { data: currencies } = useCurrencies();
  const options = useMemo(
    () =>
      currencies?.map((code) => ({ value: code, label: `${code} · ${formatCurrencyName(code)}` })),
    [currencies],
  );
  return (
    <SelectField<string>
      label="Currency"
      hint={hint}
      error={fieldState.error?.message}
      options={options ?? [{ value: field.value, label: field.value }]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
