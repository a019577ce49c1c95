import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { typography, useTheme } from '@/theme';

import { Field, useInputStyle, type FieldProps } from './Field';

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

/** A labelled text input. Inside a form, use `FormTextField`. */
export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const inputStyle = useInputStyle(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        style={[
          inputStyle,
          styles.text,
          { color: colors.text },
          inputProps.multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: typography.body.fontSize },
  // `fieldSizing` makes a browser's field grow with its text, as a phone's does.
  // `maxHeight` keeps the error under a long text on screen.
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    textAlignVertical: 'top',
    ...{ fieldSizing: 'content' },
  },
});
