import type { Guide, GuideStep } from '@/services/api/generated';

import { buildProperty } from './property';

export const DOOR_STEP: GuideStep = { id: 'step-1', text: 'Unlock the door.' };
export const WATER_STEP: GuideStep = { id: 'step-2', text: 'Turn on the water.' };

export function buildGuide(overrides: Partial<Guide> = {}): Guide {
  return {
    id: 'guide-1',
    propertyId: buildProperty().id,
    kind: 'checkin',
    title: 'Check-in',
    steps: [DOOR_STEP, WATER_STEP],
    version: 1,
    ...overrides,
  };
}
