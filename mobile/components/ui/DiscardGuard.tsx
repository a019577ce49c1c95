import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardDialog, type DiscardWording } from './DiscardDialog';
import { useBrowserExitGuard } from './useBrowserExitGuard';

type DiscardGuardProps = { hasUnsavedChanges: boolean; wording?: DiscardWording };

/** Asks before the screen is left by its header, a system back button or the iOS swipe. */
export function DiscardGuard({ hasUnsavedChanges, wording }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedNavigation, setBlockedNavigation] = useState<{ resume: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedNavigation({ resume: () => navigation.dispatch(data.action) }),
  );
  useBrowserExitGuard(hasUnsavedChanges, (resume) => setBlockedNavigation({ resume }));

  return (
    <DiscardDialog
      isOpen={blockedNavigation !== null}
      wording={wording}
      onConfirm={() => blockedNavigation?.resume()}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
