import { use } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { FormSubmitContext } from './FormSubmitContext';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** For text that the app has to parse before sending it. The server validates the rest. */
  rules?: UseControllerProps<Values>['rules'];
  /** Makes the return key submit the enclosing `FormScreen` or `FormSheet`. */
  submitsForm?: boolean;
};

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  submitsForm,
  ...props
}: FormTextFieldProps<Values>) {
  const submitForm = use(FormSubmitContext);
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...(submitsForm && { returnKeyType: 'done', onSubmitEditing: submitForm })}
          {...props}
        />
      )}
    />
  );
}
