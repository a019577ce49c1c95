import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '@/components/ui/Toast';
import { useCreateGuide, useGuides, useUpdateGuide } from '@/hooks/useGuides';
import { getErrorStatus } from '@/services/api/errors';
import type { Guide, GuideInput } from '@/services/api/generated';
import { listPhotoKeys } from '@/utils/guidePhotos';
import { navigateBack } from '@/utils/navigation';

import { GuideForm } from './GuideForm';
import { toGuideFormValues } from './guideFormValues';
import { mergeGuideEdits } from './mergeGuideEdits';

const DELETION_MESSAGE =
  'Not saved yet: someone deleted this guide, with its photos and door code, while you were editing. Save again to add it back.';

export function EditGuideForm({ guide }: { guide: Guide }) {
  const { refetch } = useGuides();
  const updateGuide = useUpdateGuide();
  const createGuide = useCreateGuide();
  const [isDeleted, setIsDeleted] = useState(false);
  // The server compares this version with its own to detect a conflict.
  const [baseGuide, setBaseGuide] = useState(guide);
  const form = useForm({ defaultValues: toGuideFormValues(baseGuide) });
  const path = { guideId: guide.id };

  async function saveGuide(input: GuideInput) {
    try {
      await updateGuide.mutateAsync({ path, body: { ...input, version: baseGuide.version } });
      showToast('Guide saved');
      navigateBack(`/guides/${guide.id}`);
    } catch (error) {
      if (getErrorStatus(error) === 404) return markDeleted();
      if (getErrorStatus(error) !== 409) throw error;
      const { data: guides } = await refetch({ throwOnError: true });
      const latestGuide = guides?.find(({ id }) => id === guide.id);
      if (!latestGuide) throw error;
      mergeIntoForm(latestGuide);
    }
  }

  function mergeIntoForm(latestGuide: Guide) {
    const mergedValues = mergeGuideEdits({
      base: toGuideFormValues(baseGuide),
      local: form.getValues(),
      remote: toGuideFormValues(latestGuide),
    });
    form.reset(mergedValues, { keepDefaultValues: true });
    form.setError('root', { message: describeConflict(baseGuide, latestGuide) });
    setBaseGuide(latestGuide);
  }

  function markDeleted() {
    const deletedKeys = listPhotoKeys(baseGuide);
    form.getValues('steps').forEach(({ photoKey }, index) => {
      if (deletedKeys.includes(photoKey)) form.setValue(`steps.${index}.photoKey`, '');
    });
    form.setError('root', { message: DELETION_MESSAGE });
    setIsDeleted(true);
  }

  async function recreateGuide(body: GuideInput) {
    await createGuide.mutateAsync({ path: { propertyId: guide.propertyId }, body });
    showToast('Guide added back');
    router.dismissTo('/place');
  }

  return (
    <GuideForm
      title="Edit guide"
      form={form}
      fallbackHref={`/guides/${guide.id}`}
      onSave={isDeleted ? recreateGuide : saveGuide}
    />
  );
}

function describeConflict(baseGuide: Guide, { title }: Guide): string {
  const change = title === baseGuide.title ? 'changed this guide' : `renamed this guide “${title}”`;
  return `Not saved yet: someone ${change} while you were editing. Their changes are now combined with yours. Check the steps and save again.`;
}
