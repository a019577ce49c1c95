import { FollowedProperties } from '@/components/notification/FollowedProperties';
import { PreferenceTable } from '@/components/notification/PreferenceTable';
import { PushStatusBanner } from '@/components/notification/PushStatusBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';

export default function NotificationSettingsScreen() {
  const settingsQuery = useNotificationSettings();

  return (
    <Screen
      header={<ScreenHeader title="Notifications" fallbackHref="/more" />}
      onRefresh={settingsQuery.refetch}
    >
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <PushStatusBanner isPushAvailable={settings.pushAvailable} />
            <PreferenceTable settings={settings} />
            <FollowedProperties followedIds={settings.propertyIds} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
