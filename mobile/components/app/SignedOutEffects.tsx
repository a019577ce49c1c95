import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { deleteAllDeviceCalendars } from '@/services/deviceCalendar';
import { clearImageCache } from '@/services/media/imageCache';
import { deleteOfflineImages } from '@/services/media/offlineImages';
import { unregisterPush } from '@/services/push';
import { deleteSharedFiles } from '@/services/shareFile';
import { clearGuideProgress } from '@/stores/guideProgress';

/** Removes what an ended session left on the device. A step that fails runs again at launch. */
export function SignedOutEffects() {
  const isOnline = useIsOnline();

  useEffect(() => {
    clearGuideProgress();
    deleteOfflineImages();
    deleteSharedFiles();
  }, []);

  // Revoking a push token needs a connection, so this repeats when one returns.
  useEffect(() => {
    Promise.all([clearImageCache(), deleteAllDeviceCalendars(), unregisterPush()]).catch(
      console.warn,
    );
  }, [isOnline]);

  return null;
}
