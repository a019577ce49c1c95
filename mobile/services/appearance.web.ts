import type { ThemeMode } from '@/stores/preferences';

/** Applies `themeMode` to the controls that the browser draws, such as scroll bars. */
export function setNativeThemeMode(themeMode: ThemeMode): void {
  document.documentElement.style.colorScheme = themeMode === 'system' ? 'light dark' : themeMode;
}
