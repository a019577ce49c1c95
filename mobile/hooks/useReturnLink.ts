import { router, useRootNavigationState } from 'expo-router';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { getSessionToken, selectGroup, setReturnHref, useSessionStore } from '@/stores/session';
import { getActiveLink } from '@/utils/activeLink';
import { getProtectedHref } from '@/utils/appLink';

function rememberLink(href: string | undefined, groupId: string | null | undefined): void {
  if (groupId) selectGroup(groupId);
  setReturnHref(href ?? null);
}

/** Remembers the link that launched the app when it turns out to need a sign-in. */
export function useRememberLaunchLink(): void {
  const [launchLink] = useState(getActiveLink(useRootNavigationState()));
  const needsSignIn = useSessionStore((state) => !state.session && !state.hasSignedOut);

  useEffect(() => {
    const { href, groupId, isPublic } = launchLink;
    if (needsSignIn && !isPublic) rememberLink(href, groupId);
  }, [needsSignIn, launchLink]);
}

/** Remembers a link that reaches the running app without a session, which the router ignores. */
export function useRememberIncomingLinks(): void {
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const href = getProtectedHref(url);
      if (href && !getSessionToken()) rememberLink(href, new URL(url).searchParams.get('groupId'));
    });
    return () => subscription.remove();
  }, []);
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
