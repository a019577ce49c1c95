import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Guide } from '@/services/api/generated';

type GuideProgressState = { checkedStepIdsByGuideId: Partial<Record<string, string[]>> };

const useGuideProgressStore = create<GuideProgressState>()(
  persist((): GuideProgressState => ({ checkedStepIdsByGuideId: {} }), {
    name: 'kinstay.guideProgress',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns the steps checked on this device, without any that have since left `guide`. */
export function useCheckedStepIds(guide: Guide): string[] {
  const storedIds = useGuideProgressStore((state) => state.checkedStepIdsByGuideId[guide.id]);
  return guide.steps.map(({ id }) => id).filter((id) => storedIds?.includes(id));
}

export function setCheckedStepIds(guideId: string, stepIds: string[]): void {
  useGuideProgressStore.setState(({ checkedStepIdsByGuideId }) => ({
    checkedStepIdsByGuideId: { ...checkedStepIdsByGuideId, [guideId]: stepIds },
  }));
}

export function clearGuideProgress(): void {
  useGuideProgressStore.setState({ checkedStepIdsByGuideId: {} });
}
