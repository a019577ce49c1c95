import { useDeviceCalendarSync } from '@/hooks/useDeviceCalendar';
import { useFormerGroupCleanup } from '@/hooks/useFormerGroupCleanup';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useDeviceRegistration, usePushNavigation } from '@/hooks/usePush';
import { useRealtime } from '@/hooks/useRealtime';

/** Runs the background work of a signed-in session, whichever screen is open. */
export function SessionEffects() {
  useRealtime();
  useFormerGroupCleanup();
  useOfflinePrefetch();
  useDeviceRegistration();
  usePushNavigation();
  useDeviceCalendarSync();
  return null;
}
