import { useState, type ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PhotoField } from '@/components/media/PhotoField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import type { PostInput } from '@/services/api/generated';

export type PostFormValues = Required<PostInput>;

type PostFormProps = {
  title: string;
  submitLabel: string;
  defaultValues: PostFormValues;
  onSubmit: (values: PostFormValues) => Promise<unknown>;
  /** Shown above the text, to choose or state the audience. */
  children: ReactNode;
};

const MAX_PHOTO_COUNT = 4;

/** The screen that writes or edits a post. */
export function PostForm({ defaultValues, children, ...screenProps }: PostFormProps) {
  const form = useForm({ defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const [hasPendingUploads, setHasPendingUploads] = useState(false);
  return (
    <FormScreen
      form={form}
      fallbackHref="/board"
      isSubmitDisabled={hasPendingUploads}
      {...screenProps}
    >
      {children}
      <FormTextField
        control={form.control}
        name="body"
        label="Message"
        placeholder="News, a question or a plan"
        multiline
        autoFocus
        style={styles.body}
      />
      <Controller
        control={form.control}
        name="photoKeys"
        // A photo resolves the error of an empty `body`.
        rules={{ deps: 'body' }}
        render={({ field, fieldState }) => (
          <PhotoField
            label="Photos"
            hint={`Up to ${MAX_PHOTO_COUNT}`}
            maxCount={MAX_PHOTO_COUNT}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
            onPendingChange={setHasPendingUploads}
          />
        )}
      />
      {/* FormScreen guards a dirty form, but a pending upload is not among its values yet. */}
      <DiscardGuard hasUnsavedChanges={hasPendingUploads && !isDirty} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 140 },
});
