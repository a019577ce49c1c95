import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type SelectedPropertyState = { propertyId: string | null };

export const useSelectedPropertyStore = create<SelectedPropertyState>()(
  persist((): SelectedPropertyState => ({ propertyId: null }), {
    name: 'kinstay.selectedProperty',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectProperty(propertyId: string): void {
  useSelectedPropertyStore.setState({ propertyId });
}
