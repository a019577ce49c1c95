import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { UnitSettings } from '@/components/settings/UnitSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" fallbackHref="/more" />}>
      <AppearanceSettings />
      <UnitSettings />
    </Screen>
  );
}
