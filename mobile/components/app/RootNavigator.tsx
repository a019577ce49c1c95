import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useIsSignedIn } from '@/stores/session';

import { SessionEffects } from './SessionEffects';
import { SignedOutEffects } from './SignedOutEffects';

/** Offers the routes that the session allows. Any other route opens the first allowed one. */
export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  if (isRestoring) return null;

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(group)" />
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
      {isSignedIn ? <SessionEffects /> : <SignedOutEffects />}
    </>
  );
}
