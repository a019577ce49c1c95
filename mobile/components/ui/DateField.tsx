import { DateInput } from './DateInput';
import { Field, type FieldProps } from './Field';

export type DateFieldProps = FieldProps & { value: string; onChange: (value: string) => void };

/** A labelled picker for a `YYYY-MM-DD` value. Inside a form, use `FormDateField`. */
export function DateField({ hint, ...inputProps }: DateFieldProps) {
  return (
    <Field label={inputProps.label} hint={hint} error={inputProps.error}>
      <DateInput mode="date" {...inputProps} />
    </Field>
  );
}
