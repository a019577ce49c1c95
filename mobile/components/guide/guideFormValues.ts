import { randomUUID } from 'expo-crypto';

import type { Guide, GuideInput, GuideKind, GuideStep } from '@/services/api/generated';

import { getDefaultTitle, GUIDE_KINDS } from './guideKinds';

/** `photoKey` is empty without a photo, because react-hook-form reads undefined as unchanged. */
export type StepValues = Required<GuideStep>;
export type GuideFormValues = { kind: GuideKind; title: string; steps: StepValues[] };

export function createEmptyStep(): StepValues {
  return { id: randomUUID(), text: '', photoKey: '' };
}

export function hasContent({ text, photoKey }: StepValues): boolean {
  return text.trim() !== '' || photoKey !== '';
}

/** Starts a guide of the first kind that `existingGuides` lack. */
export function createGuideFormValues(existingGuides: Guide[]): GuideFormValues {
  const existingKinds = existingGuides.map((guide) => guide.kind);
  const kind = GUIDE_KINDS.find((candidate) => !existingKinds.includes(candidate)) ?? 'custom';
  return { kind, title: getDefaultTitle(kind), steps: [createEmptyStep()] };
}

export function toGuideFormValues({ kind, title, steps }: Guide): GuideFormValues {
  return { kind, title, steps: steps.map((step) => ({ ...step, photoKey: step.photoKey ?? '' })) };
}

export function toGuideInput({ steps, ...values }: GuideFormValues): GuideInput {
  return {
    ...values,
    steps: steps.map((step) => ({ ...step, photoKey: step.photoKey || undefined })),
  };
}
