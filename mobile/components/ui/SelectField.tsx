import { useState } from 'react';

import type { FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { OptionSheet, type Option } from './OptionSheet';

type SelectFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
};

/** A field whose value is selected from a sheet of options. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FieldButton
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
