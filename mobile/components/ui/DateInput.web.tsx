import { useState, type ChangeEvent } from 'react';

import { radius, sizes, typography, useTheme } from '@/theme';

import type { DateInputProps } from './DateInputProps';

const DATE_LIMITS = { min: '1900-01-01', max: '2199-12-31' };
/** The font of react-native-web's text, which a plain input does not inherit. */
const FONT_FAMILY =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** The browser's own input, because the phone's picker draws nothing here. */
export function DateInput({ label, error, mode, value, onChange }: DateInputProps) {
  const { colors, scheme } = useTheme();
  // While a date is being typed it is empty or in the year 2, which `onChange` must not see.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    setIncompleteValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      {...(mode === 'date' && DATE_LIMITS)}
      value={incompleteValue ?? value}
      onChange={handleChange}
      onBlur={() => setIncompleteValue(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: sizes.control,
        padding: '0 10px 0 14px',
        border: `1px solid ${error ? colors.danger : colors.inputBorder}`,
        borderRadius: radius.control,
        font: `${typography.body.fontSize}px ${FONT_FAMILY}`,
        color: colors.text,
        backgroundColor: colors.surface,
        colorScheme: scheme,
      }}
    />
  );
}
