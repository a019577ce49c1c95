import { router, useRootNavigationState } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { selectGroup, setReturnHref, useSessionStore } from '@/stores/session';

/** Remembers the link that launched the app when it turns out to need a sign-in. */
export function useRememberLaunchLink(): void {
  // The router's URL hooks do not know Android's launch link until its screen has rendered.
  const [launchRoute] = useState(findFocusedRoute(useRootNavigationState()));
  const needsSignIn = useSessionStore((state) => !state.session && !state.hasSignedOut);

  useEffect(() => {
    if (!needsSignIn || !launchRoute?.path || launchRoute.name.startsWith('(auth)')) return;
    const { groupId }: { groupId?: string } = launchRoute.params ?? {};
    if (groupId) selectGroup(groupId);
    setReturnHref(launchRoute.path);
  }, [needsSignIn, launchRoute]);
}

/** Opens the remembered link, once. */
export function useOpenReturnLink(): void {
  const returnHref = useSessionStore((state) => state.returnHref);

  useEffect(() => {
    if (!returnHref) return;
    setReturnHref(null);
    router.navigate(returnHref);
  }, [returnHref]);
}
