import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormSubmit } from '@/hooks/useFormSubmit';
import { spacing } from '@/theme';

import { Banner } from './Banner';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { FormSubmitContext } from './FormSubmitContext';
import { Screen } from './Screen';
import { ScreenHeader, type HeaderAction } from './ScreenHeader';

type FormScreenProps<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  /** Saves, then navigates away. A rejection is shown beside its field or above the button. */
  onSubmit: (values: Values) => Promise<unknown>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** An error that must not be scrolled out of view, to show above the button. */
  errorBanner?: ReactNode;
  /** Content at the left of the submit button, such as a total. */
  summary?: ReactNode;
  fallbackHref?: Href;
  headerAction?: HeaderAction;
  children: ReactNode;
};

/** A full-screen form with its Save button above the keyboard. It asks before discarding edits. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  onSubmit,
  submitLabel = 'Save',
  isSubmitDisabled,
  errorBanner,
  summary,
  fallbackHref,
  headerAction,
  children,
}: FormScreenProps<Values>) {
  const submitForm = useFormSubmit(form, onSubmit);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={title}
          fallbackHref={fallbackHref}
          action={headerAction}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          {errors.root?.message ? (
            <Banner tone="danger" title={errors.root.message} />
          ) : (
            errorBanner
          )}
          <View style={styles.footerRow}>
            {summary ? <View style={styles.fill}>{summary}</View> : null}
            <Button
              label={submitLabel}
              onPress={submitForm}
              isLoading={isSubmitting}
              disabled={isSubmitDisabled}
              style={summary ? styles.compactButton : styles.fill}
            />
          </View>
        </>
      }
    >
      <FormSubmitContext value={isSubmitting || isSubmitDisabled ? undefined : submitForm}>
        {children}
      </FormSubmitContext>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  compactButton: { minWidth: '42%' },
});
