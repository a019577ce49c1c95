import { Banner } from '@/components/ui/Banner';
import { usePushPermission, useRequestPushPermission } from '@/hooks/usePush';
import { openSettingsAction } from '@/services/systemSettings';

/** Says why push does not reach this device, and offers the remedy when there is one. */
export function PushStatusBanner({ isPushAvailable }: { isPushAvailable: boolean }) {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (!isPushAvailable) {
    return (
      <Banner
        tone="info"
        title="Push isn’t set up"
        message="Whoever runs your Kinstay hasn’t turned it on. Email still works."
      />
    );
  }
  switch (permission) {
    case 'undetermined':
      return (
        <Banner
          tone="info"
          icon="notifications"
          title="Get these on this phone"
          message="Your phone will ask you to allow them."
          action={{ label: 'Turn on', onPress: requestPermission.mutate }}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon="notifications-off"
          title="Push is off on this phone"
          message="Allow notifications in your phone’s settings. Email still works."
          action={openSettingsAction}
        />
      );
    case 'expoGo':
      return (
        <Banner
          tone="info"
          title="Needs the installed app"
          message="Push doesn’t work in Expo Go. Email still works."
        />
      );
    case 'browser':
      return (
        <Banner tone="info" icon="phone-portrait" title="Push goes to the app on your phone" />
      );
    default:
      return null;
  }
}
