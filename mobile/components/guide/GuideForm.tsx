import type { Href } from 'expo-router';
import { useState } from 'react';
import { useFormState, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import type { GuideInput } from '@/services/api/generated';

import { hasContent, toGuideInput, type GuideFormValues } from './guideFormValues';
import { GuideKindField } from './GuideKindField';
import { StepEditorList } from './StepEditorList';

type GuideFormProps = {
  title: string;
  form: UseFormReturn<GuideFormValues>;
  fallbackHref: Href;
  onSave: (input: GuideInput) => Promise<unknown>;
};

/** The guide editor. */
export function GuideForm({ form, onSave, ...screenProps }: GuideFormProps) {
  const { errors } = useFormState({ control: form.control });
  const [uploadingStepIds, setUploadingStepIds] = useState<string[]>([]);
  const isUploading = uploadingStepIds.length > 0;
  const summary = isUploading ? 'Waiting for a photo' : describeErrorLocation(errors);

  function setStepUploading(stepId: string, hasPendingUpload: boolean) {
    setUploadingStepIds((ids) =>
      hasPendingUpload ? [...ids, stepId] : ids.filter((id) => id !== stepId),
    );
  }

  function saveGuide(values: GuideFormValues) {
    // Blank steps leave the form too, so that an error's index names the step on screen.
    const steps = values.steps.filter(hasContent);
    if (steps.length > 0 && steps.length < values.steps.length) form.setValue('steps', steps);
    return onSave(toGuideInput(form.getValues()));
  }

  return (
    <FormScreen
      form={form}
      onSubmit={saveGuide}
      isSubmitDisabled={isUploading}
      summary={
        summary && (
          <Text bold variant="label" tone={isUploading ? 'muted' : 'danger'}>
            {summary}
          </Text>
        )
      }
      {...screenProps}
    >
      <GuideKindField form={form} />
      <FormTextField control={form.control} name="title" label="Title" />
      <StepEditorList
        control={form.control}
        uploadingStepIds={uploadingStepIds}
        onUploadingChange={setStepUploading}
      />
    </FormScreen>
  );
}

function describeErrorLocation(errors: FieldErrors<GuideFormValues>): string | undefined {
  const stepIndex = errors.steps?.findIndex?.(Boolean) ?? -1;
  if (errors.title) return 'Check the title';
  if (stepIndex >= 0) return `Check step ${stepIndex + 1}`;
  return errors.steps && 'Check the steps';
}
