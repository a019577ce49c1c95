import { useController, useForm } from 'react-hook-form';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCreateExtra, useDeleteExtra, useUpdateExtra } from '@/hooks/useRates';
import type { Extra, ExtraInput, Rate } from '@/services/api/generated';
import { formatAmountInput, parseAmount } from '@/utils/parseAmount';

import { FormAmountField } from './FormAmountField';

const UNIT_OPTIONS = [
  { value: 'perStay', label: 'Per stay' },
  { value: 'perNight', label: 'Per night' },
] as const;

type ExtraSheetProps = { rate: Rate; extra?: Extra; isOpen: boolean; onClose: () => void };

/** Edits `extra`, or without it adds one to `rate`. */
export function ExtraSheet({ rate, extra, ...sheetProps }: ExtraSheetProps) {
  const { propertyId, currency } = rate;
  const createExtra = useCreateExtra();
  const updateExtra = useUpdateExtra();
  const deleteExtra = useDeleteExtra();
  const form = useForm<ExtraInput>({
    defaultValues: {
      name: extra?.name ?? '',
      price: formatAmountInput(extra?.price ?? ''),
      unit: extra?.unit ?? 'perStay',
    },
  });
  const { control } = form;
  const { field: unit } = useController({ control, name: 'unit' });

  function saveExtra(values: ExtraInput) {
    const body = { ...values, price: parseAmount(values.price, currency).amount };
    return extra
      ? updateExtra.mutateAsync({ path: { extraId: extra.id }, body })
      : createExtra.mutateAsync({ path: { propertyId }, body });
  }

  return (
    <FormSheet
      title={extra ? 'Edit extra' : 'New extra'}
      form={form}
      onSubmit={saveExtra}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Such as cleaning, firewood or the boat."
        autoFocus={!extra}
      />
      <FormAmountField control={control} name="price" label="Price" currency={currency} />
      <Field label="Charged">
        <SegmentedControl options={UNIT_OPTIONS} value={unit.value} onChange={unit.onChange} />
      </Field>
      {extra && (
        <ConfirmButton
          label="Delete extra"
          title={`Delete ${extra.name}?`}
          message="It can no longer be added to a stay. Stays that have it keep it."
          confirmLabel="Delete"
          onConfirm={() =>
            deleteExtra.mutateAsync({ path: { extraId: extra.id } }).then(sheetProps.onClose)
          }
        />
      )}
    </FormSheet>
  );
}
