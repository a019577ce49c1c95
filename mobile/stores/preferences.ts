import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { setNativeThemeMode } from '@/services/appearance';
import type { UnitMode } from '@/utils/weatherUnits';

export type ThemeMode = 'system' | 'light' | 'dark';

type PreferencesState = {
  themeMode: ThemeMode;
  setThemeMode: (themeMode: ThemeMode) => void;
  unitMode: UnitMode;
  setUnitMode: (unitMode: UnitMode) => void;
};

/** Settings that belong to the device, so they are kept at sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      themeMode: 'system',
      setThemeMode: (themeMode) => {
        set({ themeMode });
      },
      unitMode: 'region',
      setUnitMode: (unitMode) => {
        set({ unitMode });
      },
    }),
    { name: 'kinstay.preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

usePreferencesStore.subscribe(({ themeMode }) => setNativeThemeMode(themeMode));
