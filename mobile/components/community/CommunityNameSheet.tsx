import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import type { CommunityInput } from '@/services/api/generated';

type CommunityNameSheetProps = {
  isOpen: boolean;
  title: string;
  submitLabel?: string;
  name?: string;
  onSubmit: (body: CommunityInput) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for the name of a new or existing community. */
export function CommunityNameSheet({ name = '', ...sheetProps }: CommunityNameSheetProps) {
  const form = useForm({ values: { name } });
  return (
    <FormSheet form={form} {...sheetProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Community name"
        hint="Such as the name of your lake, road or village."
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}
