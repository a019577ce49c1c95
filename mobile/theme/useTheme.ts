import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';

import { darkColors, lightColors, type Colors } from './colors';

type Theme = { scheme: 'light' | 'dark'; colors: Colors };

const lightTheme: Theme = { scheme: 'light', colors: lightColors };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

/** Fixes the scheme for part of the app, such as the photo viewer. */
export const SchemeOverrideContext = createContext<Theme['scheme'] | null>(null);

/** Returns the theme that the user selected, which by default follows the system. */
export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const themeMode = usePreferencesStore((state) => state.themeMode);
  const scheme = use(SchemeOverrideContext) ?? (themeMode === 'system' ? systemScheme : themeMode);
  return scheme === 'dark' ? darkTheme : lightTheme;
}
