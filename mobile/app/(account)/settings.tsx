import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" fallbackHref="/more" />}>
      <AppearanceSettings />
    </Screen>
  );
}
