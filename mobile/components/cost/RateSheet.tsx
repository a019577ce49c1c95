import { useForm, useWatch } from 'react-hook-form';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormSheet } from '@/components/ui/FormSheet';
import { useDeleteRate, useSetRate } from '@/hooks/useRates';
import type { Property, Rate, RateInput } from '@/services/api/generated';
import { formatAmountInput, parseAmount } from '@/utils/parseAmount';

import { FormAmountField } from './FormAmountField';
import { FormCurrencyField } from './FormCurrencyField';

type RateSheetProps = {
  property: Property;
  rate?: Rate;
  defaultCurrency: string;
  isOpen: boolean;
  onClose: () => void;
};

export function RateSheet({ property, rate, defaultCurrency, ...sheetProps }: RateSheetProps) {
  const path = { propertyId: property.id };
  const setRate = useSetRate();
  const deleteRate = useDeleteRate();
  const form = useForm<RateInput>({
    defaultValues: {
      nightly: formatAmountInput(rate?.nightly ?? ''),
      currency: rate?.currency ?? defaultCurrency,
    },
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const currencyHint =
    rate && currency !== rate.currency
      ? `Nothing is converted: extras keep their numbers, and booked stays remain in ${rate.currency}.`
      : undefined;

  function saveRate(values: RateInput) {
    const nightly = parseAmount(values.nightly, values.currency).amount;
    return setRate.mutateAsync({ path, body: { ...values, nightly } });
  }

  return (
    <FormSheet title={`Rate at ${property.name}`} form={form} onSubmit={saveRate} {...sheetProps}>
      <FormAmountField
        control={control}
        name="nightly"
        label="Price per night"
        currency={currency}
        hint="The same for any number of guests. Use 0 to charge only for extras."
      />
      <FormCurrencyField control={control} name="currency" hint={currencyHint} />
      {rate && (
        <ConfirmButton
          label="Delete rate"
          title={`Delete the rate at ${property.name}?`}
          message="Its extras are deleted too, and new stays are free. Booked stays keep their charges."
          confirmLabel="Delete"
          onConfirm={() => deleteRate.mutateAsync({ path }).then(sheetProps.onClose)}
        />
      )}
    </FormSheet>
  );
}
