import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

/** Asks before the screen is left by its header, Android's back button or the iOS swipe. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function dispatchBlockedAction() {
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardDialog
      isOpen={blockedAction !== null}
      onConfirm={dispatchBlockedAction}
      onClose={() => setBlockedAction(null)}
    />
  );
}
