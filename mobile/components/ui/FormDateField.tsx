import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { DateField } from './DateField';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';

type FormDateFieldProps<Values extends FieldValues> = Omit<FieldProps, 'error'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  withTime?: boolean;
};

/** A `DateField`, or a `DateTimeField`, bound to the react-hook-form field `name`. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  withTime,
  ...fieldProps
}: FormDateFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const Component = withTime ? DateTimeField : DateField;
  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
