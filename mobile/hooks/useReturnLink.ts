import { router, useRootNavigationState } from 'expo-router';
import { useEffect, useState } from 'react';

import { selectGroup, setReturnHref, useSessionStore } from '@/stores/session';
import { getActiveLink } from '@/utils/activeLink';

/** Remembers the link that launched the app when it turns out to need a sign-in. */
export function useRememberLaunchLink(): void {
  const [launchLink] = useState(getActiveLink(useRootNavigationState()));
  const needsSignIn = useSessionStore((state) => !state.session && !state.hasSignedOut);

  useEffect(() => {
    const { href, groupId, isPublic } = launchLink;
    if (!needsSignIn || isPublic) return;
    if (groupId) selectGroup(groupId);
    setReturnHref(href ?? null);
  }, [needsSignIn, launchLink]);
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
