import { Field, type FieldProps } from './Field';
import { PickerButton, type PickerButtonProps } from './PickerButton';

/** A field that shows its value and opens a picker when pressed. */
export function FieldButton({ hint, ...buttonProps }: FieldProps & PickerButtonProps) {
  return (
    <Field label={buttonProps.label} hint={hint} error={buttonProps.error}>
      <PickerButton {...buttonProps} />
    </Field>
  );
}
