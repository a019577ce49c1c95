import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { setFormError } from '@/services/api/errors';

/** Returns a submit handler that stores a rejection of `onSubmit` in the errors of `form`. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  return () => {
    // A server error on an unregistered field would otherwise block every later submission.
    form.clearErrors();
    return form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        setFormError(form, error);
      }
    })();
  };
}
