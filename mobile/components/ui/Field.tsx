import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { scrollIntoView } from './scrollIntoView';
import { Text } from './Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export type FieldProps = {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
};

/** Puts a label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useErrorAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text bold variant="label">
        {label}
      </Text>
      {children}
      {error ? (
        <View ref={scrollIntoView}>
          <Text role="alert" accessibilityLiveRegion="polite" variant="label" tone="danger">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="label" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Returns the style of the outlined box that text and select fields share. */
export function useInputStyle(error: string | undefined) {
  const { colors } = useTheme();
  return [
    styles.input,
    { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.inputBorder },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
