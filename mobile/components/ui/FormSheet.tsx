import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useFormSubmit } from '@/hooks/useFormSubmit';

import { Banner } from './Banner';
import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { FormSubmitContext } from './FormSubmitContext';
import { Sheet } from './Sheet';

type FormSheetProps<Values extends FieldValues> = {
  isOpen: boolean;
  title: string;
  form: UseFormReturn<Values>;
  /** The sheet closes when this resolves. A rejection is shown beside its field or the button. */
  onSubmit: (values: Values) => Promise<unknown>;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a sheet. It asks before discarding edits, and resets `form` once closed. */
export function FormSheet<Values extends FieldValues>({
  isOpen,
  title,
  form,
  onSubmit,
  submitLabel = 'Save',
  onClose,
  children,
}: FormSheetProps<Values>) {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const submitForm = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  function requestClose() {
    if (isSubmitting) return;
    if (isDirty) {
      setIsDiscardOpen(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={requestClose}
      onClosed={() => form.reset()}
      footer={
        <>
          {errors.root?.message ? <Banner tone="danger" title={errors.root.message} /> : null}
          <Button label={submitLabel} onPress={submitForm} isLoading={isSubmitting} />
        </>
      }
    >
      <FormSubmitContext value={isSubmitting ? undefined : submitForm}>
        {children}
      </FormSubmitContext>
      <DiscardDialog
        isOpen={isDiscardOpen}
        onConfirm={onClose}
        onClose={() => setIsDiscardOpen(false)}
      />
    </Sheet>
  );
}
