import { Appearance } from 'react-native';

import type { ThemeMode } from '@/stores/preferences';

/** Applies `themeMode` to the controls that the system draws, such as date pickers. */
export function setNativeThemeMode(themeMode: ThemeMode): void {
  Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
}
