import { isRunningInExpoGo } from 'expo';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import {
  useAddDeviceCalendar,
  useDeleteDeviceCalendar,
  useDeviceCalendarGroupIds,
} from '@/hooks/useDeviceCalendar';
import { useCurrentGroup } from '@/hooks/useGroups';
import { openSettingsAction } from '@/services/systemSettings';

/** Adds or removes the current group's calendar on an Android phone. */
export function DeviceCalendarSubscription() {
  const group = useCurrentGroup();
  const isAdded = useDeviceCalendarGroupIds().data?.includes(group.id);
  const addCalendar = useAddDeviceCalendar();
  const deleteCalendar = useDeleteDeviceCalendar();

  if (isRunningInExpoGo()) {
    return (
      <Banner
        tone="info"
        title="Needs the installed app"
        message="Expo Go can’t reach this phone’s calendar. The link below still works."
      />
    );
  }
  if (isAdded) {
    return (
      <>
        <Banner
          tone="success"
          title="Added to this phone’s calendar"
          message="It updates whenever you open Kinstay. If you don’t see it, tick Kinstay in your calendar app’s list."
        />
        <Button
          variant="secondary"
          label="Remove from my calendar"
          isLoading={deleteCalendar.isPending}
          onPress={() => deleteCalendar.mutate(group.id)}
        />
        {deleteCalendar.isError && <Banner tone="danger" title="It couldn’t be removed" />}
      </>
    );
  }
  return (
    <>
      <Button
        label="Add to my calendar"
        isLoading={addCalendar.isPending}
        onPress={() => addCalendar.mutate(group)}
      />
      {addCalendar.data === 'denied' && (
        <Banner
          tone="warning"
          title="Calendar access is off"
          message="Kinstay needs it to add the stays. It changes none of your own events."
          action={openSettingsAction}
        />
      )}
      {addCalendar.isError && (
        <Banner tone="danger" title="It couldn’t be added" message="Try the link below instead." />
      )}
    </>
  );
}
