import { IconButton } from '@/components/ui/IconButton';
import { usePreferencesStore } from '@/stores/preferences';
import { useTheme } from '@/theme';

/** Switches between the light and dark themes. */
export function ThemeToggle() {
  const { scheme } = useTheme();
  const setThemeMode = usePreferencesStore((state) => state.setThemeMode);
  const nextScheme = scheme === 'dark' ? 'light' : 'dark';
  return (
    <IconButton
      icon={nextScheme === 'dark' ? 'moon-outline' : 'sunny-outline'}
      iconSize={22}
      tone="muted"
      label={`Switch to ${nextScheme} theme`}
      onPress={() => setThemeMode(nextScheme)}
    />
  );
}
