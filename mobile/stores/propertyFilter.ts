import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Hidden IDs are stored instead of visible ones, so that a new property starts visible.
type PropertyFilterState = { hiddenPropertyIds: string[] };

export const usePropertyFilterStore = create<PropertyFilterState>()(
  persist((): PropertyFilterState => ({ hiddenPropertyIds: [] }), {
    name: 'kinstay.propertyFilter',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPropertyVisible(propertyId: string, isVisible: boolean): void {
  usePropertyFilterStore.setState(({ hiddenPropertyIds }) => {
    const otherIds = hiddenPropertyIds.filter((id) => id !== propertyId);
    return { hiddenPropertyIds: isVisible ? otherIds : [...otherIds, propertyId] };
  });
}
