import { ListCard } from '@/components/ui/ListCard';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePreferencesStore } from '@/stores/preferences';
import { UNITS_BY_MODE, type UnitMode, type WeatherUnits } from '@/utils/weatherUnits';

const UNIT_OPTIONS: { mode: UnitMode; label: string }[] = [
  { mode: 'region', label: 'Same as my region' },
  { mode: 'metric', label: 'Metric' },
  { mode: 'imperial', label: 'Imperial' },
];

/** Selects the region's, metric or imperial units for the weather. */
export function UnitSettings() {
  const { unitMode, setUnitMode } = usePreferencesStore();
  return (
    <>
      <SectionHeader title="Weather units" />
      <ListCard>
        {UNIT_OPTIONS.map(({ mode, label }) => (
          <OptionRow
            key={mode}
            label={label}
            description={describeUnits(UNITS_BY_MODE[mode])}
            isSelected={mode === unitMode}
            onPress={() => setUnitMode(mode)}
          />
        ))}
      </ListCard>
    </>
  );
}

function describeUnits({ temperature, windSpeed, precipitation }: WeatherUnits): string {
  return [temperature, windSpeed, precipitation].map(({ suffix }) => suffix.trim()).join(' · ');
}
