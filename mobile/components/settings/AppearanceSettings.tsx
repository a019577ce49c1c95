import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePreferencesStore, type ThemeMode } from '@/stores/preferences';

const THEME_OPTIONS: { mode: ThemeMode; label: string; icon: IconName }[] = [
  { mode: 'system', label: 'Same as this device', icon: 'phone-portrait' },
  { mode: 'light', label: 'Light', icon: 'sunny' },
  { mode: 'dark', label: 'Dark', icon: 'moon' },
];

/** Selects the system, light or dark theme. */
export function AppearanceSettings() {
  const { themeMode, setThemeMode } = usePreferencesStore();
  return (
    <>
      <SectionHeader title="Appearance" />
      <ListCard>
        {THEME_OPTIONS.map(({ mode, label, icon }) => (
          <OptionRow
            key={mode}
            label={label}
            leading={<IconTile icon={icon} />}
            isSelected={mode === themeMode}
            onPress={() => setThemeMode(mode)}
          />
        ))}
      </ListCard>
    </>
  );
}
