import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '@/components/ui/Toast';
import { useCreateGuide, useGuides } from '@/hooks/useGuides';
import type { GuideInput } from '@/services/api/generated';

import { GuideForm } from './GuideForm';
import { createGuideFormValues } from './guideFormValues';

export function NewGuideForm({ propertyId }: { propertyId: string }) {
  const { data: guides = [] } = useGuides();
  const createGuide = useCreateGuide();
  const [defaultValues] = useState(() =>
    createGuideFormValues(guides.filter((guide) => guide.propertyId === propertyId)),
  );
  const form = useForm({ defaultValues });

  async function saveGuide(body: GuideInput) {
    const guide = await createGuide.mutateAsync({ path: { propertyId }, body });
    showToast('Guide added');
    router.replace(`/guides/${guide.id}`);
  }

  return <GuideForm title="New guide" form={form} fallbackHref="/place" onSave={saveGuide} />;
}
