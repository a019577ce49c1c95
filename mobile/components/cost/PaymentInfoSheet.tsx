import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useSetPaymentInfo } from '@/hooks/usePaymentInfo';

type PaymentInfoSheetProps = { instructions?: string; isOpen: boolean; onClose: () => void };

export function PaymentInfoSheet({ instructions = '', ...sheetProps }: PaymentInfoSheetProps) {
  const path = { groupId: useCurrentGroup().id };
  const form = useForm({ defaultValues: { instructions } });
  const setPaymentInfo = useSetPaymentInfo();
  return (
    <FormSheet
      title="How to pay"
      form={form}
      onSubmit={(body) => setPaymentInfo.mutateAsync({ path, body })}
      {...sheetProps}
    >
      <FormTextField
        control={form.control}
        name="instructions"
        label="Instructions"
        hint="Everyone in the family sees this beside what they owe."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
