import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `dismissed` follows "Not now", and `requested` follows the system's permission dialog. */
type PushPromptState = { status: 'pending' | 'dismissed' | 'requested' };

export const usePushPromptStore = create<PushPromptState>()(
  persist((): PushPromptState => ({ status: 'pending' }), {
    name: 'kinstay.pushPrompt',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPushPromptStatus(status: PushPromptState['status']): void {
  usePushPromptStore.setState({ status });
}
