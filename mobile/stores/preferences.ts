import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { setNativeThemeMode } from '@/services/appearance';

export type ThemeMode = 'system' | 'light' | 'dark';

type PreferencesState = {
  themeMode: ThemeMode;
  setThemeMode: (themeMode: ThemeMode) => void;
};

/** Settings that belong to the device, so they are kept at sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      themeMode: 'system',
      setThemeMode: (themeMode) => {
        set({ themeMode });
      },
    }),
    { name: 'kinstay.preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

usePreferencesStore.subscribe(({ themeMode }) => setNativeThemeMode(themeMode));
