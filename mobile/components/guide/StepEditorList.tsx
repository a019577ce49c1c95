import { useState } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { createEmptyStep, hasContent, type GuideFormValues } from './guideFormValues';
import { StepEditorCard } from './StepEditorCard';

type StepEditorListProps = {
  control: Control<GuideFormValues>;
  /** These steps stay expanded, because collapsing one would cancel its upload. */
  uploadingStepIds: string[];
  onUploadingChange: (stepId: string, hasPendingUpload: boolean) => void;
};

/** The steps in the editor. All but the one being edited are collapsed, so they are easy to drag. */
export function StepEditorList({
  control,
  uploadingStepIds,
  onUploadingChange,
}: StepEditorListProps) {
  // By default the array's own key would replace each step's `id`.
  const { fields, append, remove, move } = useFieldArray({
    control,
    name: 'steps',
    keyName: 'key',
  });
  const { steps: errors } = useFormState({ control }).errors;
  const [expandedId, setExpandedId] = useState(fields.find((step) => !hasContent(step))?.id);

  function addStep() {
    const step = createEmptyStep();
    append(step, { focusName: `steps.${fields.length}.text` });
    setExpandedId(step.id);
  }

  return (
    <>
      <SectionHeader title="Steps" />
      <ReorderableList
        items={fields}
        getKey={({ key }) => key}
        onMove={move}
        renderItem={({ id }, index) => (
          <StepEditorCard
            control={control}
            index={index}
            isExpanded={
              id === expandedId || uploadingStepIds.includes(id) || Boolean(errors?.[index])
            }
            onExpandedChange={(isExpanded) => setExpandedId(isExpanded ? id : undefined)}
            onUploadingChange={(hasPendingUpload) => onUploadingChange(id, hasPendingUpload)}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        )}
      />
      {errors?.message ? <Banner tone="danger" title={errors.message} /> : null}
      <Button variant="secondary" icon="add" label="Add step" onPress={addStep} />
    </>
  );
}
