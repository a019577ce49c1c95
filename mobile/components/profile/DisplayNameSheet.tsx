import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCurrentUser, useUpdateCurrentUser } from '@/hooks/useCurrentUser';

type DisplayNameSheetProps = { isOpen: boolean; onClose: () => void };

/** Changes the signed-in user's display name. */
export function DisplayNameSheet({ isOpen, onClose }: DisplayNameSheetProps) {
  const { displayName } = useCurrentUser();
  const form = useForm({ values: { displayName } });
  const updateUser = useUpdateCurrentUser();
  return (
    <FormSheet
      isOpen={isOpen}
      title="Change your name"
      form={form}
      onSubmit={(body) => updateUser.mutateAsync({ body })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Shown in every family that you belong to."
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}
